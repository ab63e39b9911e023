import { createI18n } from './createI18n';

it.each(["O'Neil <b>", '$t(common.save)', '{{name}}', '$& $1'])('interpolates %j literally', (name) => {
  expect(createI18n('en').t('registry.create', { name })).toBe(`Create “${name}”`);
});

describe('without Intl.PluralRules, as in Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => void delete Intl.PluralRules);
  afterEach(() => void Object.assign(Intl, { PluralRules }));

  it.each([
    ['en', 1, '1\u00a0year'],
    ['en', 2, '2\u00a0years'],
    ['ja', 1, '1年'],
  ])('pluralizes in %s for count %i', (language, count, expected) => {
    expect(createI18n(language).t('units.years', { count })).toBe(expected);
  });
});
