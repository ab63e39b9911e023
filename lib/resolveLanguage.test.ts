import { resolveLanguage } from './resolveLanguage';

it.each([
  ['en', ['ja'], 'en'],
  ['system', ['de', 'ja', 'en'], 'ja'],
  ['system', ['de', null], 'en'],
])('resolves the setting %j with device languages %j to %j', (setting, deviceLanguageCodes, expected) => {
  expect(resolveLanguage(setting, deviceLanguageCodes)).toBe(expected);
});
