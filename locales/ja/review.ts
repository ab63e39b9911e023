export const rating = { achieved: 'できた', soso: 'まあまあ', not: 'できなかった', none: '未評価' };

export const review = {
  title: '振り返り',
  start: '振り返る',
  heading: '稽古はどうでしたか？',
  editPractice: '稽古を編集',
  progress: '{{themeCount}}件中{{ratedCount}}件を評価',
  since: '{{date}}から',
  carriesForward: '次回へ持ち越し',
  unratedNotice: '未評価の課題は持ち越されません。',
  futureNotice: 'この稽古は{{date}}の予定です。振り返りを完了すると、日付が今日に変わります。',
  effect: {
    suggestion:
      'これより後の稽古が振り返り済みのため、予定には持ち越されません。できなかった課題は、予定を立てるときに候補として表示されます。',
    none: 'これより後の稽古が振り返り済みのため、予定には持ち越されません。',
  },
  noThemesTitle: '評価する課題がありません',
  noThemesMessage: '取り組んだ課題を追加するか、このまま振り返りを完了してください。',
  addThemes: '課題を追加',
  partnersTitle: 'どなたと稽古しましたか？',
  partnersDetail: 'お相手とご指導の内容を記録',
  skippedTitle: '稽古に行けなかったときは',
  skippedDetail: '予定を別の日に移すか、削除できます',
  finish: '振り返りを完了',
  moveTitle: '今日の稽古にしますか？',
  moveMessage: 'この稽古は{{date}}の予定です。',
  moveConfirm: '今日に変更',
  finishedToast: '振り返りを完了しました',
  carriedToast_one: '課題{{count}}件を次回へ持ち越します',
  carriedToast_other: '課題{{count}}件を次回へ持ち越します',
};
