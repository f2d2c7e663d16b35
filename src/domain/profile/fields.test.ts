import { parseBirthYear, parsePhoneNumber } from './fields';

describe('parseBirthYear', () => {
  it.each([
    [' 1991 ', 1991],
    ['１９９１', 1991],
    ['91', null],
    ['2e03', null],
    ['2027', null],
    ['1891', null],
  ])('reads %j as %s', (text, expected) => {
    expect(parseBirthYear(text, '2027-01-14')).toBe(expected);
  });
});

describe('parsePhoneNumber', () => {
  it.each([
    ['020 7946 0123', '02079460123'],
    ['+44 (0)20 7946 0123', '+442079460123'],
    ['(212) 555–0123 ext. 4', '2125550123,4'],
    ['\u202a+1 212.555.0123\u202c', '+12125550123'],
    ['ask reception', null],
    ['12', null],
    ['', null],
  ])('reads %j as %s', (text, expected) => {
    expect(parsePhoneNumber(text)).toBe(expected);
  });
});
