import {Linking, Platform} from 'react-native';
import {links} from './links';

test('opens the dialler on the number', async () => {
  await links.openDialer('0241234567');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:0241234567');
});

test("encodes the SMS body in the platform's format", async () => {
  const expected = Platform.select({
    android: 'sms:0241234567?body=A%20%26%20B%0A%E2%82%B5',
    ios: 'sms:0241234567&body=A%20%26%20B%0A%E2%82%B5',
  });
  await links.openSmsComposer('0241234567', 'A & B\n₵');
  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

test('rejects when no app handles the link', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));
  await expect(links.openDialer('0241234567')).rejects.toThrow('No Activity');
});
