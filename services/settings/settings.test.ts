import { DEFAULT_SETTINGS } from '@/lib/schemas/settings';
import { captureWarnings } from '@/test/captureWarnings';
import { createFakeSettingsStorage } from '@/test/fakes/fakeSettingsStorage';

import { readSettings } from './settings';

const RANK = { currentDan: 3, danDate: '2023-06-01', updatedAt: 5 };

function readItems(items) {
  return readSettings({ settingsStorage: createFakeSettingsStorage(items) });
}

describe('with an unreadable setting', () => {
  let warnings;

  beforeEach(() => {
    warnings = captureWarnings();
  });

  it.each(Object.keys(DEFAULT_SETTINGS))('returns the default of %s for truncated JSON', async (key) => {
    expect(await readItems({ [key]: '{"curr' })).toEqual(DEFAULT_SETTINGS);
  });

  it('returns the default for a value outside the schema', async () => {
    expect((await readItems({ language: '"fr"' })).language).toBe('system');
  });

  it('returns the defaults when the storage keeps rejecting', async () => {
    const settingsStorage = { getItem: () => Promise.reject(new Error('Injected failure')) };
    expect(await readSettings({ settingsStorage })).toEqual(DEFAULT_SETTINGS);
  });

  it('keeps the other settings', async () => {
    expect((await readItems({ language: '', appearance: '"dark"' })).appearance).toBe('dark');
  });

  it('logs the key and the cause', async () => {
    await readItems({ language: '' });
    expect(warnings).toMatchObject([
      { message: expect.stringContaining('language'), cause: { name: 'SyntaxError' } },
    ]);
  });
});

it('returns the stored value after one rejected read', async () => {
  const settingsStorage = createFakeSettingsStorage({ language: '"ja"' });
  jest.spyOn(settingsStorage, 'getItem').mockRejectedValueOnce(new Error('Injected failure'));
  expect((await readSettings({ settingsStorage })).language).toBe('ja');
});

it.each([
  [{ danDate: '9999-12-31' }, { danDate: null }],
  [{ updatedAt: 2 ** 53 }, { updatedAt: 1 }],
])('keeps the rest of a stored rank with %j', async (invalidField, expectedField) => {
  const { rank } = await readItems({ rank: JSON.stringify({ ...RANK, ...invalidField }) });
  expect(rank).toEqual({ ...RANK, ...expectedField });
});
