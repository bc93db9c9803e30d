import {act, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {ADMIN_EMAIL, TEST_PASSWORD} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

const renderSignedOut = (routeName, options) =>
  renderScreen(routeName, {role: null, ...options});

async function submitSignIn(login, password) {
  await fillFields({'Email or phone': login, Password: password});
  await pressButton('Sign in');
}

describe('Sign in', () => {
  test('signs in a worker whose phone number is typed with +233', async () => {
    await renderSignedOut(routes.SignIn);

    await submitSignIn('+233 20 111 2222', TEST_PASSWORD);

    expect(await screen.findByRole('tab', {name: 'Tasks'})).toBeOnTheScreen();
  });

  test('reports a wrong password', async () => {
    await renderSignedOut(routes.SignIn);

    await submitSignIn(ADMIN_EMAIL, 'not the password');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Email or password is incorrect',
    );
  });

  test('keeps the typed values when there is no connection', async () => {
    await renderSignedOut(routes.SignIn, {
      prepare: ({api}) => api.setFault('offline'),
    });

    await submitSignIn(ADMIN_EMAIL, TEST_PASSWORD);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /No internet connection/,
    );
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(TEST_PASSWORD);
  });

  test('says why a deactivated worker was signed out', async () => {
    const {firm, root} = await renderScreen(routes.Menu);
    const {client} = firm.admin.root.session.account;
    await client.put(`/workers/${root.session.user.id}/status`, {
      status: 'deactivated',
    });

    await act(() => root.sync.syncNow());

    expect(
      await screen.findByText(/Your account has been deactivated/),
    ).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  test('shows an error beside each empty field', async () => {
    await renderSignedOut(routes.SignUp);

    await pressButton('Create account');

    const actual = (await screen.findAllByRole('alert')).map(
      alert => alert.props.children,
    );
    expect(actual).toEqual([
      'Enter your firm’s name.',
      'Enter your name.',
      'Enter your email address.',
      'Use at least 8 characters.',
    ]);
  });

  test('reports an email that already has an account', async () => {
    await renderSignedOut(routes.SignUp);
    await fillFields({
      'Firm name': 'Second Firm',
      'Your name': 'Ama',
      Email: ADMIN_EMAIL,
      Password: TEST_PASSWORD,
    });

    await pressButton('Create account');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /An account already uses this email/,
    );
  });
});

test('Accept invite rejects a code that is not available', async () => {
  await renderSignedOut(routes.AcceptInvite);
  await fillFields({
    'Invite code': 'AAAA 2222',
    'Your name': 'Esi Owusu',
    Password: TEST_PASSWORD,
  });

  await pressButton('Join firm');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /wrong, used or expired/,
  );
});

test('Forgot password carries the email over to the code form', async () => {
  await renderSignedOut(routes.ForgotPassword, {params: {login: ADMIN_EMAIL}});

  await pressButton('Email me a code');

  await screen.findByText('Set a new password');
  expect(screen.getByLabelText('Email or phone')).toHaveDisplayValue(
    ADMIN_EMAIL,
  );
});
