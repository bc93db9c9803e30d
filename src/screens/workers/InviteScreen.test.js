import {screen} from '@testing-library/react-native';
import {Refusal} from '../../../dev/fakeApi/Refusal';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {routes} from '../../constants/routes';

async function createInvite(login, prepare) {
  const rendered = await renderScreen(routes.Invite, {role: 'admin', prepare});
  await rendered.user.paste(
    await screen.findByLabelText('Their email or phone'),
    login,
  );
  await rendered.user.press(
    screen.getByRole('button', {name: 'Create invite'}),
  );
  return rendered;
}

test('sends a phone number in its normal form', async () => {
  const {api} = await createInvite('+233 24 555 0101');

  await screen.findByRole('heading', {name: 'Invite ready'});

  const request = api.requests.findLast(({route}) => route === 'POST /invites');
  expect(request.body).toEqual({phone: '0245550101', role: 'worker'});
});

test('shares the code with the firm and the login', async () => {
  const {user, services} = await createInvite('esi@example.com');

  await user.press(await screen.findByRole('button', {name: 'Share'}));

  expect(services.share.sharedItems.at(-1).message).toMatch(
    /^Join Adom Home Appliances .* enter \w{8} by 22 Feb 2027\. .* esi@example\.com\.$/,
  );
});

test('shows a taken login beside its field', async () => {
  await createInvite('ama@example.com', ({api}) =>
    api.stubRoute('POST /invites', () => {
      throw new Refusal(409, 'account_exists');
    }),
  );

  expect(
    await screen.findByText(
      'An account already uses this email or phone number.',
    ),
  ).toBeOnTheScreen();
});
