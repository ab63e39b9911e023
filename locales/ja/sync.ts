export const sync = {
  title: 'クラウド同期',
  providers: { iCloud: 'iCloud', googleDrive: 'Googleドライブ' },
  off: 'オフ',
  syncing: '同期中…',
  lastSynced: '最終同期：{{time}}',
  paused: '同期を一時停止中',
  pausedDetail: '変更はこの端末に保存済みです。',
  reasons: {
    offline: 'オフラインです',
    signedOut: '{{provider}}にサインインしてください',
    refused: '{{provider}}へのアクセスが拒否されました',
    timeout: '{{provider}}から応答がありません',
    storageFull: '{{provider}}の空き容量がありません',
    unavailable: '{{provider}}を利用できません',
    notConfigured: 'このバージョンでは{{provider}}を利用できません',
    newerVersion: 'ほかの端末のデータを読むには稽古帳を更新してください',
    localError: 'この端末の記録を更新できませんでした',
  },
  enableTitle: '同期をオンにしますか？',
  enableMessages: {
    iCloud:
      '記録と段位を、ご自身のiCloudの非公開領域にコピーします。心拍数と消費カロリーは含まれません。開発者が見ることはできません。',
    googleDrive:
      '心拍数と消費カロリーを含む記録と段位を、ご自身のGoogleドライブの非公開領域にコピーします。開発者が見ることはできません。',
  },
  enableConfirm: 'オンにする',
};
