import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {routes} from '../../constants/routes';

async function saveGraceDays(text) {
  const updateFirm = jest.fn();
  const {user} = await renderScreen(routes.FirmSettings, {
    role: 'admin',
    prepare: ({api}) => api.stubRoute('PUT /firm', updateFirm),
  });
  await user.paste(await screen.findByLabelText('Grace days'), text);
  await user.press(screen.getByRole('button', {name: 'Save settings'}));
  return updateFirm;
}

test('sends graceDays 0, and blank fields as empty text', async () => {
  const updateFirm = await saveGraceDays('0');

  await screen.findByText('Settings saved');
  expect(updateFirm.mock.lastCall[0].body).toEqual({
    name: 'Adom Home Appliances',
    graceDays: 0,
    phone: '',
    address: '',
    noticeText: '',
  });
});

test('rejects graceDays above 90', async () => {
  const updateFirm = await saveGraceDays('91');

  expect(
    await screen.findByText('Enter a whole number from 0 to 90.'),
  ).toBeOnTheScreen();
  expect(updateFirm).not.toHaveBeenCalled();
});
