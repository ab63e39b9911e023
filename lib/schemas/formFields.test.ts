import {
  createRecordDateField,
  dateField,
  durationField,
  optionalNameField,
  requiredNameField,
  suburiCountField,
  themeField,
} from './formFields';

const getErrorKey = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('suburiCountField', () => {
  it.each([
    ['９０', 90],
    [' 90 ', 90],
    ['1,000', 1000],
    ['１，０００', 1000],
    ['٢٥', 25],
    ['١٬٠٠٠', 1000],
    ['۲۵', 25],
    ['२५', 25],
    ['๙๐', 90],
    ['007', 7],
    ['99999', 99999],
  ])('parses %j as %i', (text, expected) => {
    expect(suburiCountField.parse(text)).toBe(expected);
  });

  it.each(['1.5', '1,5', '١٫٥', '-3', '1e3', '100000', '0x10', ''])('rejects %j', (text) => {
    expect(getErrorKey(suburiCountField, text)).toBe('countOutOfRange');
  });
});

describe('durationField', () => {
  it.each([1, 1440])('accepts %i', (minutes) => {
    expect(durationField.parse(String(minutes))).toBe(minutes);
  });

  it.each(['0', '1441'])('rejects %j', (text) => {
    expect(getErrorKey(durationField, text)).toBe('durationOutOfRange');
  });
});

describe('themeField', () => {
  it('accepts 200 supplementary-plane characters', () => {
    expect(themeField.parse('𠮷'.repeat(200))).toBe('𠮷'.repeat(200));
  });

  it('rejects 201 code points', () => {
    expect(getErrorKey(themeField, '𠮷'.repeat(201))).toBe('themeTooLong');
  });

  it('trims the text and changes nothing else', () => {
    expect(themeField.parse('\u3000ｾﾒ  Ａ ')).toBe('ｾﾒ  Ａ');
  });
});

describe('name fields', () => {
  it('rejects a blank required name', () => {
    expect(getErrorKey(requiredNameField, '  ')).toBe('nameRequired');
  });

  it('drops U+0000 before trimming', () => {
    expect(requiredNameField.parse('\0 Mo\0ri')).toBe('Mori');
  });

  it('rejects a required name of only U+0000', () => {
    expect(getErrorKey(requiredNameField, '\0')).toBe('nameRequired');
  });

  it('converts a blank optional name to null', () => {
    expect(optionalNameField.parse('  ')).toBeNull();
  });
});

describe('dateField', () => {
  it.each(['1899-12-31', '2200-01-01'])('rejects %s', (date) => {
    expect(getErrorKey(dateField, date)).toBe('dateOutOfRange');
  });
});

describe('createRecordDateField', () => {
  it('accepts tomorrow', () => {
    expect(createRecordDateField('2027-01-09').parse('2027-01-10')).toBe('2027-01-10');
  });

  it('rejects two days ahead', () => {
    expect(getErrorKey(createRecordDateField('2027-01-09'), '2027-01-11')).toBe('futureDate');
  });
});
