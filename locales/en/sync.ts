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
  enableMessages: {
    iCloud:
      'Your log and your rank will be copied to a private area of your own iCloud. Heart rate and calories are left out. The developer cannot see any of it.',
    googleDrive:
      'Your log and your rank, including heart rate and calories, will be copied to a private area of your own Google Drive. The developer cannot see any of it.',
  },
  enableConfirm: 'Turn on',
};
