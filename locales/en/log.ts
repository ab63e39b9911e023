export const log = {
  search: 'Search people, dojos and notes',
  filter: 'Record type',
  filters: { all: 'All', practice: 'Practice', match: 'Match', grading: 'Grading' },
  addTitle: 'Add to your log',
  addDetail: {
    practice: 'Themes, suburi and jigeiko',
    match: 'A tournament or match practice',
    grading: 'A dan exam and your reflection',
  },
  emptyTitle: {
    all: 'Your log is empty',
    practice: 'No practices yet',
    match: 'No matches yet',
    grading: 'No gradings yet',
  },
  emptyMessage: 'Everything that you record appears here, newest first.',
  noResultsMessage: {
    all: 'Check the spelling, or try fewer or shorter words.',
    advice: 'Only advice from your partners was searched.',
    practice: 'Only your practices were searched.',
    match: 'Only your matches were searched.',
    grading: 'Only your gradings were searched.',
  },
  adviceOnly: 'Advice only',
  searchAll: 'Search all records',
  addRecord: 'Add a record',
};
