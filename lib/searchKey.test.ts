import { toProseKey, toSearchKey, toSearchWords } from './searchKey';

describe('toSearchKey', () => {
  it.each([
    ['Đorđe', 'dorde'],
    ['Łukasz Wałęsa', 'lukaszwalesa'],
    ['Søren Kjær', 'sorenkjaer'],
    ['Þórður', 'thordur'],
    ['Weiß', 'weiss'],
    ['WEIẞ', 'weiss'],
    ['İlkay Yıldız', 'ilkayyildiz'],
    ['Nguyễn Đức', 'nguyenduc'],
    ['Əliyev', 'eliyev'],
    ['Ｓａｔｏ', 'sato'],
    ['ﾊﾟｰｸ', 'ぱーく'],
    ['“O’Neil”', '"o\'neil"'],
  ])('folds %j to %j', (text, expectedKey) => {
    expect(toSearchKey(text)).toBe(expectedKey);
  });

  it('folds every letter of Latin-1 Supplement and Latin Extended-A to ASCII letters', () => {
    const characters = Array.from({ length: 0x180 - 0xc0 }, (_, index) => String.fromCharCode(0xc0 + index));
    const letters = characters.filter((character) => /\p{L}/u.test(character));
    expect(letters.filter((letter) => !/[a-z]/.test(toSearchKey(letter)))).toEqual([]);
  });

  it.each([
    ['soft hyphen', 'Schnei\u00adder', 'schneider'],
    ['zero-width space', 'Mo\u200bri', 'mori'],
    ['direction mark', '\u202aMori\u202c', 'mori'],
    ['ideographic variation selector', '葛\u{e0100}西', '葛西'],
  ])('drops a %s', (_, text, expectedKey) => {
    expect(toSearchKey(text)).toBe(expectedKey);
  });
});

describe('toProseKey', () => {
  it('keeps the space between two Latin words', () => {
    expect(toProseKey('Close Men')).toBe('close men');
  });

  it('drops the spaces in Japanese text', () => {
    expect(toProseKey('山田　太郎')).toBe('山田太郎');
  });

  it('keeps line breaks', () => {
    expect(toProseKey('攻\nめ')).toBe('攻\nめ');
  });
});

describe('toSearchWords', () => {
  it.each([
    [' Mori　HIPS mori ', ['mori', 'hips']],
    [' \u00ad ', []],
  ])('splits %j into %j', (searchText, expectedWords) => {
    expect(toSearchWords(searchText)).toEqual(expectedWords);
  });
});
