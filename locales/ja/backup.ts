export const backup = {
  export: 'JSONで書き出す',
  exportedToast: '書き出しファイルを作成しました',
  exportFailed: '書き出せませんでした。端末の空き容量を確認してください。',
  restore: 'ファイルから復元',
  progress: '処理中… {{percent}}%',
  restoreTitle: 'このファイルを復元しますか？',
  restoreMessage:
    '稽古{{practices}}件・試合{{matches}}件・審査{{gradings}}件\n剣友・先生{{persons}}人・道場{{dojos}}件\n\n現在の記録に統合します。ファイル側の新しい編集や削除が反映され、この端末で削除した記録は元に戻ります。',
  restoreConfirm: '復元',
  restoredToast: '記録を復元しました',
  restoreFailedTitle: '復元できませんでした',
  errors: {
    tooLarge: 'ファイルが上限の100MBを超えています。',
    invalidJson:
      'ファイルが途中で切れているか、JSON形式ではありません。「JSONで書き出す」で作ったファイルを選んでください。',
    foreignFile: '稽古帳のファイルではありません。「JSONで書き出す」で作ったファイルを選んでください。',
    newerVersion: '新しいバージョンの稽古帳で作られたファイルです。アプリを更新してください。',
    invalidRecord: 'ファイル内の記録が壊れています。書き出し直すか、別のファイルを選んでください。',
    unknown:
      'ファイルの読み込みまたは保存に失敗しました。ダウンロードが済んでいるか、空き容量があるかを確認してください。',
  },
  deleteAll: 'すべてのデータを削除',
  deleting: '削除中…',
  deleteTitle: 'すべて削除しますか？',
  deleteMessage: 'この端末の記録と設定をすべて消去します。元に戻すことはできません。',
  cloudCopyRemains: '同期はオフになります。{{provider}}のコピーは、あわせて削除しない限り残ります。',
  deleteCloudCopy: 'クラウドのコピーも削除',
  deleteCloudCopyDetail: '先にほかの端末の同期をオフにしてください。オンのままだと再びアップロードされます。',
  deletedToast: 'すべてのデータを削除しました',
  cloudDeleteFailed: '削除できませんでした。{{reason}}。',
  deleteFailed: '削除を完了できませんでした。もう一度お試しください。',
};
