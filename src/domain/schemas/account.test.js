import {acceptInviteSchema, signInSchema} from './account';

const invite = {code: 'ABCD2345', name: 'Kofi Mensah', password: 'long enough'};

test.each(['ama@adom.example ', '024 123 4567', '+233 24 123 4567'])(
  'accepts the login %p',
  login => {
    expect(signInSchema.isValidSync({login, password: 'secret'})).toBe(true);
  },
);

test('rejects a login that is neither an email nor a phone number', () => {
  expect(() =>
    signInSchema.validateSync({login: 'Ama', password: 'secret'}),
  ).toThrow('Enter an email address, or a phone number');
});

test('ignores case, spaces and hyphens in an invite code', () => {
  const actual = acceptInviteSchema.validateSync({
    ...invite,
    code: ' abcd - 2345 ',
  });

  expect(actual.code).toBe('ABCD2345');
});

test('keeps the spaces around a password', () => {
  const actual = acceptInviteSchema.validateSync({
    ...invite,
    password: ' long enough ',
  });

  expect(actual.password).toBe(' long enough ');
});

test('rejects a password of 37 letters that takes 74 bytes', () => {
  expect(() =>
    acceptInviteSchema.validateSync({...invite, password: 'ɔ'.repeat(37)}),
  ).toThrow('This password is too long');
});
