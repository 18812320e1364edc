import { generateCode, initialOf, nameKey, parseCode, parseName } from '../src';

const FAMILY = '👨‍👩‍👧‍👦';

describe('names', () => {
  test.each([
    'A',
    'あき',
    'x'.repeat(16),
    FAMILY.repeat(16),
    '<b>x</b>',
    "O'Neil & Co",
    'Banker',
  ])('%s is kept as typed', (name) =>
    expect(parseName(` ${name}\u3000`)).toEqual({ value: name })
  );

  test.each([
    ['nameEmpty', ['', '   ', '\u200b', '\u3164', '\u2800', '\u0301']],
    [
      'nameTooLong',
      ['x'.repeat(17), FAMILY.repeat(17), `a${'\u0301'.repeat(256)}`],
    ],
    ['nameCharacters', ['a\nb', 'a\u0000', 'a\u202eb', 'a\u2066b', 'a\ud800']],
    ['nameReserved', ['Bank', ' BANK ', 'Ｂａｎｋ', 'Ba\u200bnk']],
  ])('%s', (reason, names) => {
    expect(names.map(parseName)).toEqual(
      names.map(() => ({ refusal: { reason } }))
    );
  });

  test.each([
    ['Aki', 'ＡＫＩ'],
    ['Zoë', 'zoe\u0308'],
    ['Straße', 'STRASSE'],
    ['Mary Ann', 'mary  ann'],
    ['Aki', 'A\u200dki'],
  ])('%s and %s are one name', (first, second) =>
    expect(nameKey(first)).toBe(nameKey(second))
  );

  test('an accent makes another name', () =>
    expect(nameKey('Zoë')).not.toBe(nameKey('Zoe')));

  test('an initial is one whole visible character', () => {
    expect(['aki', `${FAMILY} us`, '\u200bben'].map(initialOf)).toEqual([
      'A',
      FAMILY,
      'B',
    ]);
  });
});

describe('codes', () => {
  test('use A–Z and 2–9, without I, L and O', () => {
    let next = 0;
    const codes = Array.from({ length: 20 }, () =>
      generateCode((limit) => next++ % limit)
    );
    expect([...new Set(codes.join(''))].join('')).toBe(
      'ABCDEFGHJKMNPQRSTUVWXYZ23456789'
    );
    expect(codes[0]).toHaveLength(6);
  });

  test.each([
    'k7mpq2',
    ' K7M PQ2 ',
    'K7M-PQ2',
    'K7M–PQ2',
    'Ｋ７ｍ－ＰＱ２',
    'K7MーPQ2\n',
  ])('%j is K7MPQ2', (typed) =>
    expect(parseCode(typed)).toEqual({ value: 'K7MPQ2' })
  );

  test.each([
    ['K7MPQ', 'codeLength'],
    ['K7MPQ22', 'codeLength'],
    ['K7/PQ2', 'codeCharacters'],
  ])('%s is refused as %s', (typed, reason) =>
    expect(parseCode(typed)).toEqual({ refusal: { reason } })
  );
});
