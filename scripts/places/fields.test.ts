import { parsePhone, parsePin, parseYear } from './fields';

describe('parsePin', () => {
  it.each(['411001', '411 001', '4,11,001', '411001.0', "'411001", '४११००१'])(
    'parses "%s"',
    (text) => {
      expect(parsePin(text)).toBe('411001');
    },
  );

  it.each(['', '41100', '41100.0', '011001', '4110011', '4.11E+05'])('rejects "%s"', (text) => {
    expect(parsePin(text)).toBeNull();
  });
});

describe('parseYear', () => {
  it.each(['2021', '2021.0', '2,021', '03/05/2021', '2021-05-03T10:00:00Z'])(
    'parses "%s"',
    (text) => {
      expect(parseYear(text)).toBe(2021);
    },
  );

  it.each(['', '03/05/21', '20-21', '44319', 'recent'])('rejects "%s"', (text) => {
    expect(parseYear(text)).toBeNull();
  });
});

describe('parsePhone', () => {
  it.each([
    ['020-2345 6789', '+912023456789'],
    ['2023456789', '+912023456789'],
    ['+91 98765 43210', '+919876543210'],
    ['9876543210.0', '+919876543210'],
    ['98765 43210; 020 2345 6789', '+919876543210'],
    ['020 23456789/90', '+912023456789'],
    ['+91 1800 123 4567', '18001234567'],
  ])('formats "%s" as %s', (text, expected) => {
    expect(parsePhone(text)).toBe(expected);
  });

  it.each(['', '23456789', '9.87654E+09', 'ask at the gate', '+94 11 234 5678'])(
    'rejects "%s"',
    (text) => {
      expect(parsePhone(text)).toBeNull();
    },
  );
});
