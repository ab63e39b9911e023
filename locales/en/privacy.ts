export const privacy = {
  title: 'Privacy',
  heading: 'Your log is yours alone.',
  summary: 'No account, no ads, no analytics. The developer receives nothing.',
  device: {
    title: 'On this phone',
    text: 'Your records are stored on this phone, and in its own backup if you have turned that on.',
  },
  health: {
    title: 'Health data',
    text: 'Keikocho reads workouts only when you open the import screen. It copies the time, duration, heart rate and calories of the ones that you pick, and never writes to your health app.',
  },
  cloud: {
    title: 'Cloud sync',
    text: 'Sync is off until you turn it on. Then your log, including heart rate and calories, goes to a private area of your own {{provider}} and nowhere else.',
  },
  export: {
    title: 'Exports',
    text: 'An export is a readable file of your whole log. It goes only where you send it.',
  },
  deletion: {
    title: 'Deleting',
    text: 'A deleted record is hidden, but stays in the log file, in exports and in the cloud copy so that your phones agree. Delete all data erases everything on this phone.',
  },
};
