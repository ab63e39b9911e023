export const rating = { achieved: 'Achieved', soso: 'So-so', not: 'Not achieved', none: 'Unrated' };

export const review = {
  title: 'Review',
  start: 'Review',
  heading: 'How did it go?',
  editPractice: 'Edit practice',
  progress: '{{ratedCount}} of {{themeCount}} rated',
  carriesForward: 'Carries forward',
  unratedNotice: 'Unrated themes do not carry forward.',
  futureNotice: 'This practice is planned for {{date}}. Finishing the review moves it to today.',
  exclusions: {
    outOfRange:
      'This will not carry forward: the practice is more than 30 days before your latest reviewed one.',
    closedLater: 'This will not carry forward: you rated it ○ or △, or let it go, in a later practice.',
    removedFromPlan: 'This will not carry forward: you removed it from your next practice.',
  },
  unratedTitle_one: 'A carried theme is not rated',
  unratedTitle_other: '{{count}} carried themes are not rated',
  keepForNextTime: 'Keep for next time',
  finishAnyway: 'Finish anyway',
  addThemesDetail: 'What did you work on?',
  before: 'Before',
  achievedOnTry: 'Achieved on try {{tryNumber}}',
  tryNumber: 'try {{tryNumber}}',
  addThemes: 'Add themes',
  finish: 'Finish review',
  moveTitle: 'Move this practice to today?',
  moveMessage: 'It is planned for {{date}}, which has not come yet.',
  moveConfirm: 'Move to today',
  finishedToast: 'Review finished',
  carriedToast_one: 'Review finished. {{count}} theme carries forward.',
  carriedToast_other: 'Review finished. {{count}} themes carry forward.',
};

export const note = { title: 'Practice note', placeholder: 'What did you notice? What did the sensei say?' };

export const practicePage = {
  morePartners: '{{names}} and {{hiddenCount}} more',
  suburiTotal: '{{value}} suburi',
  suburiTypeTotal: '{{name}}\u00A0{{value}}',
  addSuburi: 'Count your practice swings',
};
