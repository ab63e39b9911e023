// Each builder returns a valid record. A test overrides only the fields that its assertion depends on.
let recordCount = 0;

function createBuilder(idPrefix, defaultFields) {
  return (overrides = {}) => {
    recordCount += 1;
    const metadata = {
      id: `${idPrefix}-${recordCount}`,
      createdAt: recordCount,
      updatedAt: 1,
      deletedAt: null,
    };
    return { ...metadata, ...defaultFields, ...overrides };
  };
}

export const buildPractice = createBuilder('practice', {
  date: '2027-01-09',
  startTime: null,
  durationMin: 90,
  dojoId: null,
  deletedDojoId: null,
  isVisiting: false,
  status: 'planned',
  reviewedAt: null,
  workoutId: null,
  avgHr: null,
  maxHr: null,
  kcal: null,
});

export function buildReviewedPractice(overrides = {}) {
  return buildPractice({ status: 'reviewed', reviewedAt: 1, ...overrides });
}

export const buildTheme = createBuilder('theme', {
  practiceId: 'practice',
  text: 'Relax the right hand',
  rating: 'none',
  isDeferred: false,
  carriedFromId: null,
  order: 0,
});

export function buildPracticeNote({ practiceId = 'practice', ...overrides } = {}) {
  const buildNote = createBuilder('note', { practiceId, text: 'Decide before you step in.' });
  return buildNote({ id: `${practiceId}:note`, ...overrides });
}

export const buildSuburiType = createBuilder('suburiType', { name: 'Katate men', builtin: false, sort: 7 });

export const buildSuburiEntry = createBuilder('suburiEntry', {
  practiceId: null,
  date: '2027-01-09',
  typeId: 'men',
  count: 50,
});

export const buildJigeiko = createBuilder('jigeiko', {
  practiceId: 'practice',
  personId: 'person',
  deletedPersonId: null,
  stance: 'chudan',
  notes: '',
  advice: '',
  order: 0,
});

export const buildLongTermTheme = createBuilder('longTermTheme', {
  text: 'Win the center, then strike',
  source: 'manual',
  sourceId: null,
  status: 'active',
});

export const buildMatch = createBuilder('match', {
  kind: 'tournament',
  eventName: 'City Championship',
  date: '2026-12-20',
  award: null,
});

export const buildBout = createBuilder('bout', {
  matchId: 'match',
  personId: null,
  deletedPersonId: null,
  result: 'draw',
  scored: [],
  conceded: [],
  teamPosition: null,
  order: 0,
});

export const buildGrading = createBuilder('grading', {
  dan: 4,
  date: '2026-11-22',
  venue: null,
  parts: [
    { name: 'jitsugi', passed: null },
    { name: 'kata', passed: null },
    { name: 'written', passed: null },
  ],
  result: 'pending',
  reflection: '',
});

export const buildPerson = createBuilder('person', {
  name: 'Ito Kenji',
  phoneticName: null,
  rank: null,
  dojoId: null,
  deletedDojoId: null,
  memo: '',
});

export const buildDojo = createBuilder('dojo', { name: 'Seishinkan', area: null, memo: '' });

export function buildWorkout(overrides = {}) {
  const metrics = { durationMin: 90, pausedMin: 0, avgHr: 138, maxHr: 181, kcal: 642 };
  return { id: 'workout', type: 'fencing', start: '2027-01-08T19:02:00+09:00', ...metrics, ...overrides };
}
