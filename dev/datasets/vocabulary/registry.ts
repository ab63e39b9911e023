// Every person and dojo is fictional.
import type { Stance } from '@/lib/schemas/entities';

/** The first is the home dojo. */
export const DOJO_PROFILES = [
  {
    en: {
      name: 'Seishinkan',
      area: 'Setagaya, Tokyo',
      memo: 'Tuesday, Thursday and Saturday. Doors open 30 minutes early.',
    },
    ja: { name: '誠心館', area: '東京都世田谷区', memo: '火・木・土。30分前に開場。' },
  },
  {
    en: {
      name: 'Meirinkan',
      area: 'Yokohama',
      memo: 'Visitors line up at the far end. Bring a spare shinai.',
    },
    ja: { name: '明倫館', area: '横浜市', memo: '出稽古は下座に並ぶ。予備の竹刀を持参。' },
  },
  {
    en: { name: 'City Budokan', area: 'Adachi, Tokyo', memo: '' },
    ja: { name: '市立武道館', area: '東京都足立区', memo: '' },
  },
  {
    en: { name: 'Kawabe Kenyukai', area: 'Kawasaki', memo: '' },
    ja: { name: '川辺剣友会', area: '川崎市', memo: '' },
  },
];

/** Indexed by dan. */
export const RANK_NAMES = {
  en: [
    null,
    '1st dan',
    '2nd dan',
    '3rd dan',
    '4th dan',
    '5th dan',
    'Renshi 6th dan',
    'Kyoshi 7th dan',
    'Kyoshi 8th dan',
  ],
  ja: [null, '初段', '二段', '三段', '四段', '五段', '錬士六段', '教士七段', '教士八段'],
};

export type PersonProfile = {
  en: string;
  ja: string;
  phoneticName: string | null;
  dan: number;
  dojoIndex: number;
  stance?: Stance;
  memo?: { en: string; ja: string };
};

export const isTeacher = (profile: PersonProfile) => profile.dan >= 6;

export const HEAD_TEACHER: PersonProfile = {
  en: 'Mori-sensei',
  ja: '森先生',
  phoneticName: 'もり',
  dan: 7,
  dojoIndex: 0,
  memo: { en: 'Teaches kata on Saturdays.', ja: '土曜日は形の指導。' },
};

/** A partner in the first and in the latest past practice only. */
export const REUNION_PARTNER: PersonProfile = {
  en: 'Ogawa-sensei',
  ja: '小川先生',
  phoneticName: 'おがわ',
  dan: 8,
  dojoIndex: 2,
};

/** Within a dojo, the most frequent partner is first. */
export const REGULAR_PARTNERS: PersonProfile[] = [
  HEAD_TEACHER,
  {
    en: 'Ito Kenji',
    ja: '伊藤 健二',
    phoneticName: 'いとう けんじ',
    dan: 4,
    dojoIndex: 0,
    memo: {
      en: 'Fast debana-kote. Likes to close the distance early.',
      ja: '出ばな小手が速い。早めに間合いを詰めてくる。',
    },
  },
  { en: 'Anna Weber', ja: 'アンナ・ウェーバー', phoneticName: null, dan: 3, dojoIndex: 0 },
  { en: 'Kato Ryo', ja: '加藤 涼', phoneticName: 'かとう りょう', dan: 3, dojoIndex: 0 },
  { en: 'Sato Mai', ja: '佐藤 舞', phoneticName: 'さとう まい', dan: 2, dojoIndex: 0 },
  { en: 'Park Jiwoo', ja: '山﨑 葵', phoneticName: 'やまざき あおい', dan: 4, dojoIndex: 0, stance: 'jodan' },
  { en: 'Liam O’Neil', ja: '小林 蓮', phoneticName: 'こばやし れん', dan: 1, dojoIndex: 0 },
  { en: 'Yamada Taro', ja: '山田 太郎', phoneticName: 'やまだ たろう', dan: 5, dojoIndex: 0, stance: 'nito' },
  { en: 'Nakamura Sho', ja: '中村 翔', phoneticName: 'なかむら しょう', dan: 0, dojoIndex: 0 },
  { en: 'Takahashi-sensei', ja: '髙橋先生', phoneticName: 'たかはし', dan: 6, dojoIndex: 0 },
  { en: 'Inoue-sensei', ja: '井上先生', phoneticName: 'いのうえ', dan: 7, dojoIndex: 1 },
  { en: 'Yoshida Haruka', ja: '吉田 遥', phoneticName: 'よしだ はるか', dan: 4, dojoIndex: 1 },
  { en: 'Jonas Müller', ja: '渡辺 大輝', phoneticName: 'わたなべ だいき', dan: 2, dojoIndex: 1 },
  {
    en: 'Kimura Takumi',
    ja: '木村 匠',
    phoneticName: 'きむら たくみ',
    dan: 4,
    dojoIndex: 1,
    stance: 'jodan',
  },
  { en: 'Hayashi-sensei', ja: '林先生', phoneticName: 'はやし', dan: 6, dojoIndex: 2 },
  { en: 'Elena Rossi', ja: '松本 恵', phoneticName: 'まつもと めぐみ', dan: 3, dojoIndex: 2 },
  { en: 'Shimizu Go', ja: '清水 剛', phoneticName: 'しみず ごう', dan: 5, dojoIndex: 2 },
  { en: 'Abe Naoko', ja: '阿部 直子', phoneticName: 'あべ なおこ', dan: 5, dojoIndex: 3 },
  { en: 'Ishii Yuto', ja: '石井 悠斗', phoneticName: 'いしい ゆうと', dan: 3, dojoIndex: 3 },
];
