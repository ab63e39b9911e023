// The privacy policy. The Privacy screen and plugins/renderPrivacyPolicy.ts both show these strings.
export const privacy = {
  title: 'Privacy',
  policyTitle: 'Keikocho privacy policy',
  heading: 'Your log is yours alone.',
  summary:
    'No account, no ads, no analytics. The developer receives nothing, and so sells and shares nothing.',
  openPolicy: 'Privacy policy on the web',
  openFailed: 'Could not open a web browser.',
  updated: 'Last updated January 9, 2027',
  topics: {
    device: {
      title: 'On this phone',
      text: 'What you enter, including the names of partners, is kept in the app’s private storage until you delete it. It is also in your phone’s own backup, if you have turned that on.',
    },
    healthAccess: {
      title: 'Reading workouts',
      text: 'With your permission, Keikocho reads workouts, heart rate and calories: on the import screen, and when you review a practice, to offer that day’s workout. It never writes to your health app. You can withdraw the permission at any time in your phone’s settings.',
    },
    healthUse: {
      title: 'Using health data',
      text: 'When you import or link a workout, its time, duration, heart rate and calories are copied into that practice. They are used only for your log, never for advertising.',
    },
    iCloud: {
      title: 'iCloud and Apple Health',
      text: 'On iPhone, sync is off until you turn it on. Then your log goes to a private area of your own iCloud and nowhere else, under Apple’s privacy policy.\n\nHeart rate and calories are left out. Your other iPhone shows them by reading its own Apple Health, if you have allowed that.',
    },
    googleDrive: {
      title: 'Google Drive and Health Connect',
      text: 'On Android, sync is off until you turn it on and sign in to Google. Then your log, including heart rate and calories from Health Connect, goes over an encrypted connection to a private area of your own Google Drive and nowhere else, under Google’s privacy policy.\n\nYour Google account is used only for this. Keikocho cannot see your other files.',
    },
    export: {
      title: 'Exports',
      text: 'An export is a file of your whole log, including heart rate and calories, but without the text of deleted records. It goes only where you send it, and anyone who has it can read it.',
    },
    deletion: {
      title: 'Deleting',
      text: 'A deleted record is hidden, but stays on the phone and in the cloud copy so that your phones agree. Turning sync off stops uploads and keeps that copy.\n\nDelete all data, in Settings, erases everything in the app and signs it out of any account. If the phone has ever synced, it also offers to delete the cloud copy.',
    },
    contact: {
      title: 'Questions',
      text: 'Write to the developer through the contact on Keikocho’s store page. Your message is used only to reply to you.',
    },
  },
};
