import {normalizePhone} from './phone';

test.each([
  '0241234567',
  '024 123-4567',
  '+233241234567',
  '233 24 123 4567',
  '00233241234567',
  '+233 (0) 24 123 4567',
  '241234567',
  '\u202a+233 24 123 4567\u202c',
])('normalizePhone reads %p as 0241234567', text => {
  expect(normalizePhone(text)).toBe('0241234567');
});

test('normalizePhone keeps a leading 233 in a 9-digit local number', () => {
  expect(normalizePhone('233123456')).toBe('0233123456');
});

test.each(['', '024123456', '02412345678', '1241234567', '+44241234567'])(
  'normalizePhone rejects %p',
  text => {
    expect(normalizePhone(text)).toBeNull();
  },
);
