import { filterByName, listNamesakes, sortByName } from './nameSearch';

const NAMES = [
  '山田　太郎',
  '髙橋',
  '山﨑',
  '𠮷田',
  'Müller',
  'Satō',
  'O’Neil',
  '100% Kendo',
  'a_b',
  'José García',
  'Đorđe',
  'Schnei\u00adder',
];
const RECORDS = [
  { name: '佐藤', phoneticName: 'さとう' },
  { name: '後藤', phoneticName: 'ゴトウ' },
  ...NAMES.map((name) => ({ name })),
];

const findNames = (searchText) => filterByName(RECORDS, searchText).map((record) => record.name);

describe('filterByName', () => {
  it.each([
    ['さとう', '佐藤'],
    ['サトウ', '佐藤'],
    ['ｻﾄｳ', '佐藤'],
    ['ｺﾞﾄｳ', '後藤'],
    ['山田太郎', '山田　太郎'],
    ['高橋', '髙橋'],
    ['山崎', '山﨑'],
    ['吉田', '𠮷田'],
    ['muller', 'Müller'],
    ['SATO', 'Satō'],
    ["O'Neil", 'O’Neil'],
    ['%', '100% Kendo'],
    ['_', 'a_b'],
    ['garcia jose', 'José García'],
    ['dorde', 'Đorđe'],
    ['schneider', 'Schnei\u00adder'],
    ['Mül\u00adler', 'Müller'],
    ['とう 佐', '佐藤'],
  ])('matches %j to %j only', (searchText, expectedName) => {
    expect(findNames(searchText)).toEqual([expectedName]);
  });

  it('distinguishes voiced from unvoiced kana', () => {
    expect(findNames('ことう')).toEqual([]);
  });

  it('returns every record for blank searchText', () => {
    expect(findNames(' ')).toHaveLength(RECORDS.length);
  });
});

describe('listNamesakes', () => {
  it.each([
    ['jose garcia', ['José García']],
    ['jose', []],
  ])('returns for %j the names %j', (name, expectedNames) => {
    expect(listNamesakes(RECORDS, name).map((record) => record.name)).toEqual(expectedNames);
  });
});

describe('sortByName', () => {
  it('orders by phoneticName where there is one', () => {
    expect(sortByName(RECORDS.slice(0, 2)).map((record) => record.name)).toEqual(['後藤', '佐藤']);
  });

  it('sorts a modified letter under its base letter', () => {
    const records = ['Emil', 'Đorđe', 'Dan'].map((name) => ({ name }));
    expect(sortByName(records).map((record) => record.name)).toEqual(['Dan', 'Đorđe', 'Emil']);
  });
});
