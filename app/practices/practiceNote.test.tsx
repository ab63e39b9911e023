import { screen } from '@testing-library/react-native';

import { getPracticeNoteText, savePracticeNote } from '@/services/practices/practiceNotes';
import { buildPractice } from '@/test/builders';
import {
  advanceTimers,
  dispatchEvent,
  pressButton,
  renderApp,
  typeText,
  waitUntilIdle,
} from '@/test/renderApp';
import { suspendNextCall } from '@/test/transfer';

let app;

const getNoteField = () => screen.getByLabelText('Practice note');
const readNote = () => getPracticeNoteText(app.context, 'practice');

async function typeAndPause(text) {
  await typeText('Practice note', text);
  await advanceTimers(500);
}

beforeEach(async () => {
  app = await renderApp({ records: { practices: [buildPractice({ id: 'practice' })] } });
  await pressButton('Review');
});

it('is not written while the user keeps typing', async () => {
  await typeText('Practice note', 'Se');
  await advanceTimers(400);
  await typeText('Practice note', 'Seme');
  await advanceTimers(400);
  expect(await readNote()).toBe('');
});

it.each([
  ['500 ms after the last keystroke', () => advanceTimers(500)],
  ['on blur', () => dispatchEvent(getNoteField(), 'blur')],
  ['on leaving', () => pressButton('Back')],
  ['when another screen opens', () => pressButton('Suburi')],
  ['on backgrounding', () => app.setAppState('background')],
])('is written %s', async (_title, triggerWrite) => {
  await typeText('Practice note', 'Seme');
  await triggerWrite();
  expect(await readNote()).toBe('Seme');
});

it('keeps the input and its trailing space after the write', async () => {
  await typeAndPause('Seme ');
  expect(getNoteField()).toHaveDisplayValue('Seme ', { normalizer: (text) => text });
});

it('writes nothing on leaving when no typing is pending', async () => {
  await typeAndPause('Local');
  await savePracticeNote(app.context, 'practice', 'From another phone');
  await pressButton('Back');
  expect(await readNote()).toBe('From another phone');
});

it('keeps text that is typed again while its earlier write is pending', async () => {
  const { resumeCall } = suspendNextCall(app.context.sqlDriver, 'executeStatement');
  await typeAndPause('Seme');
  await typeAndPause('Semex');
  await typeText('Practice note', 'Seme');
  resumeCall();
  await waitUntilIdle();
  await advanceTimers(500);
  expect(await readNote()).toBe('Seme');
});

it('asks before leaving with a note over the limit', async () => {
  await typeAndPause('a'.repeat(10_001));
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  let endFailure;

  beforeEach(async () => {
    endFailure = app.failStatements(/^insert into "main"."practiceNotes"/);
    await typeAndPause('Seme');
  });

  it('says so and keeps the text', () => {
    expect(screen.getByText(/^This note is not saved yet/)).toBeOnTheScreen();
    expect(getNoteField()).toHaveDisplayValue('Seme');
  });

  it('is written on the next blur', async () => {
    endFailure();
    await dispatchEvent(getNoteField(), 'blur');
    expect(await readNote()).toBe('Seme');
  });

  it('is written after the next keystroke', async () => {
    endFailure();
    await typeAndPause('Seme.');
    expect(await readNote()).toBe('Seme.');
  });
});
