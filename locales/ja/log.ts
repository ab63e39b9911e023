export const log = {
  search: 'お相手・道場・メモを検索',
  filter: '記録の種類',
  filters: { all: 'すべて', practice: '稽古', match: '試合', grading: '審査' },
  addTitle: '記録を追加',
  addDetail: {
    practice: '課題・素振り・地稽古',
    match: '大会や錬成会・練習試合',
    grading: '昇段審査の結果と反省',
  },
  emptyTitle: {
    all: 'まだ記録がありません',
    practice: '稽古の記録がありません',
    match: '試合の記録がありません',
    grading: '審査の記録がありません',
  },
  emptyMessage: '記録は新しい順にここに並びます。',
  noResultsMessage: {
    all: '表記を確かめるか、もっと短い言葉で検索してください。',
    advice: 'ご指導・気づきだけを検索しました。',
    practice: '稽古の記録だけを検索しました。',
    match: '試合の記録だけを検索しました。',
    grading: '審査の記録だけを検索しました。',
  },
  adviceOnly: 'ご指導・気づきのみ',
  searchAll: 'すべての記録を検索',
  addRecord: '記録を追加',
};
