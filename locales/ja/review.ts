export const rating = { achieved: 'できた', soso: 'まあまあ', not: 'できなかった', none: '未評価' };

export const review = {
  title: '振り返り',
  start: '振り返る',
  heading: '稽古はどうでしたか？',
  editPractice: '稽古を編集',
  progress: '{{themeCount}}件中{{ratedCount}}件を評価',
  carriesForward: '次回へ持ち越し',
  unratedNotice: '未評価の課題は持ち越されません。',
  futureNotice: 'この稽古は{{date}}の予定です。振り返りを完了すると、日付が今日に変わります。',
  exclusions: {
    outOfRange: '振り返り済みの最新の稽古より30日以上前のため、この課題は持ち越されません。',
    closedLater: 'あとの稽古で○か△にしたか、持ち越しをやめたため、この課題は持ち越されません。',
    removedFromPlan: '次の稽古から外したため、この課題は持ち越されません。',
  },
  unratedTitle_one: '持ち越し{{count}}件が未評価です',
  unratedTitle_other: '持ち越し{{count}}件が未評価です',
  keepForNextTime: '次回に持ち越す',
  finishAnyway: 'このまま完了',
  addThemesDetail: '取り組んだことを記録',
  before: 'これまで',
  achievedOnTry: '{{tryNumber}}回目で達成',
  tryNumber: '{{tryNumber}}回目で達成',
  addThemes: '課題を追加',
  finish: '振り返りを完了',
  moveTitle: '今日の稽古にしますか？',
  moveMessage: 'この稽古は{{date}}の予定です。',
  moveConfirm: '今日に変更',
  finishedToast: '振り返りを完了しました',
  carriedToast_one: '課題{{count}}件を次回へ持ち越します',
  carriedToast_other: '課題{{count}}件を次回へ持ち越します',
};

export const note = { title: '稽古メモ', placeholder: '気づいたこと、先生のお話など' };

export const practicePage = {
  morePartners: '{{names}}、ほか{{hiddenCount}}人',
  suburiTotal: '素振り{{value}}本',
  suburiTypeTotal: '{{name}}\u2060{{value}}\u2060本',
  addSuburi: '振った本数を記録',
};
