export const rating = { achieved: 'Achieved', soso: 'So-so', not: 'Not achieved', none: 'Unrated' };

export const review = {
  title: 'Review',
  start: 'Review',
  heading: 'How did it go?',
  editPractice: 'Edit practice',
  progress: '{{ratedCount}} of {{themeCount}} rated',
  since: 'since {{date}}',
  carriesForward: 'Carries forward',
  unratedNotice: 'Unrated themes do not carry forward.',
  futureNotice: 'This practice is planned for {{date}}. Finishing the review moves it to today.',
  effect: {
    suggestion:
      'A later practice is already reviewed, so your plans will not change. Unmet themes will be suggested when you plan.',
    none: 'A later practice is already reviewed, so your plans will not change.',
  },
  noThemesTitle: 'No themes to rate',
  noThemesMessage: 'Add what you worked on, or just finish the review.',
  addThemes: 'Add themes',
  partnersTitle: 'Who did you practice with?',
  partnersDetail: 'Add partners and their advice',
  skippedTitle: 'Could not make it?',
  skippedDetail: 'Move this plan to another day, or delete it',
  finish: 'Finish review',
  moveTitle: 'Move this practice to today?',
  moveMessage: 'It is planned for {{date}}, which has not come yet.',
  moveConfirm: 'Move to today',
  finishedToast: 'Review finished',
  carriedToast_one: 'Review finished. {{count}} theme carries forward.',
  carriedToast_other: 'Review finished. {{count}} themes carry forward.',
};
