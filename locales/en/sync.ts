export const sync = {
  title: 'Cloud sync',
  providers: { iCloud: 'iCloud', googleDrive: 'Google Drive' },
  off: 'Off',
  syncing: 'Syncing…',
  lastSynced: 'Last synced: {{time}}',
  paused: 'Sync paused',
  pausedDetail: 'Your changes are saved on this phone.',
  reasons: {
    offline: 'You are offline',
    signedOut: 'Sign in to {{provider}}',
    refused: '{{provider}} refused access',
    timeout: '{{provider}} is not responding',
    storageFull: '{{provider}} storage is full',
    unavailable: '{{provider}} is unavailable',
    notConfigured: 'This version of the app cannot use {{provider}}',
    newerVersion: 'Update Keikocho to read your other phone’s data',
    localError: 'Could not update the log on this phone',
  },
  enableTitle: 'Turn on cloud sync?',
  enableMessage:
    'Your whole log and your rank, including heart rate and calories, will be copied to a private area of your own {{provider}}. The developer cannot see it.',
  enableConfirm: 'Turn on',
};
