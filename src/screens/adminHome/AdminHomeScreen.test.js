import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {holdRequest} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

const ANALYTICS = {
  collectedTodayPesewas: 842_000,
  paymentsTodayCount: 47,
  depositsTodayPesewas: 190_000,
  collectedThisMonthPesewas: 9_631_000,
  paymentsThisMonthCount: 512,
  salesThisMonthCount: 31,
  collectedInPeriodPesewas: 5_342_000,
  outstandingPesewas: 124_000_000,
  arrearsPesewas: 5_890_000,
  agreementCount: 700,
  activeAgreementCount: 567,
  delinquentAgreementCount: 52,
  delinquencyRate: 52 / 619,
  onTimeRate: 0.86,
  openReviewCount: 2,
  unconfirmedHandoverCount: 0,
  weeklyCollections: [
    {weekStart: '2027-02-08', amountPesewas: 4_500_000},
    {weekStart: '2027-02-15', amountPesewas: 842_000},
  ],
  delinquencyTrend: [
    {date: '2027-02-14', rate: 0.115},
    {date: '2027-02-15', rate: 0.084},
  ],
  forecast: [
    {date: '2027-02-15', amountPesewas: 10_000},
    {date: '2027-02-16', amountPesewas: 25_000},
  ],
};

function renderHome(getAnalytics) {
  return renderScreen(routes.AdminHome, {
    role: 'admin',
    prepare: ({api}) =>
      getAnalytics && api.stubRoute('GET /analytics', getAnalytics),
  });
}

test('guides a firm without sales, and marks the finished steps', async () => {
  await renderHome();

  expect(
    await screen.findByText('No sales yet. Invite workers or record a sale.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /Add a product/})).toHaveTextContent(
    /Done/,
  );
  expect(
    screen.getByRole('button', {name: /Import or record/}),
  ).not.toHaveTextContent(/Done/);
});

test.each([
  ['Collected today', /GHS 8,420.0047 payments\+ 1,900.00 in deposits/],
  ['Collected this month', /GHS 96,310.00512 payments/],
  ['Outstanding balance', /GHS 1.2\d?M58,900.00 overdue/],
  ['Delinquency rate', /8.4%52 of 619 agreements/],
  ['Active agreements', /56731 new this month/],
])('shows the figures of the card %s', async (label, expected) => {
  await renderHome(() => ANALYTICS);

  const card = await screen.findByRole('button', {name: new RegExp(label)});

  expect(card).toHaveTextContent(expected);
});

test('gives each chart a text summary', async () => {
  await renderHome(() => ANALYTICS);

  for (const frame of await screen.findAllByTestId('chart-frame')) {
    fireEvent(frame, 'layout', {nativeEvent: {layout: {width: 300}}});
  }

  const actual = screen
    .getAllByRole('image')
    .map(chart => chart.props.accessibilityLabel);
  expect(actual).toEqual([
    'Collections per week, 30 Nov to 15 Feb. GHS 53,420.00 in all. The best week began on 8 Feb, with GHS 45,000.00.',
    'Delinquency trend, from 11.5% on 14 Feb to 8.4% on 15 Feb.',
    'Cash flow forecast. GHS 350.00 is expected in 30 days, and GHS 350.00 in 90 days.',
  ]);
});

test('requests the dates of the chosen period', async () => {
  const getAnalytics = jest.fn(() => ANALYTICS);
  const {user} = await renderHome(getAnalytics);

  await user.press(await screen.findByRole('button', {name: /Date range/}));
  await user.press(screen.getByRole('radio', {name: 'Last month'}));

  await screen.findByText('1 Jan to 31 Jan');
  expect(getAnalytics.mock.lastCall[0].query).toEqual({
    from: '2027-01-01',
    to: '2027-01-31',
  });
});

test('keeps the figures and gives their time while offline', async () => {
  const {services} = await renderHome(() => ANALYTICS);
  await screen.findByText('47 payments');

  await act(async () => services.network.setOnline(false));

  expect(
    screen.getByText('Offline. Last updated: Today, 09:00.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('47 payments')).toBeOnTheScreen();
});

test('loads the figures on retry after a server error', async () => {
  const {api, user} = await renderScreen(routes.AdminHome, {
    role: 'admin',
    prepare: context =>
      context.api.setFault(({route}) => route === 'GET /analytics' && 500),
  });
  const retryButton = await screen.findByRole('button', {name: 'Try again'});

  api.setFault(null);
  await user.press(retryButton);

  expect(await screen.findByText('0 payments')).toBeOnTheScreen();
});

test('dates yesterday’s figures until today’s arrive', async () => {
  const {api, firm} = await renderScreen(routes.AdminHome, {role: 'admin'});
  await screen.findByText('Collected today');
  holdRequest(api, 'GET /analytics');

  await act(async () => firm.setTime('2027-02-16T00:00:01Z'));

  expect(
    screen.getByText('Updating. Last updated: Yesterday, 09:00.'),
  ).toBeOnTheScreen();
});
