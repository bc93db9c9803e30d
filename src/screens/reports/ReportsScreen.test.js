import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {routes} from '../../constants/routes';

const ZERO_FIGURES = {
  saleCount: 0,
  salesPesewas: 0,
  depositsPesewas: 0,
  cashPesewas: 0,
  momoPesewas: 0,
  voidCount: 0,
  voidedPesewas: 0,
  handedOverPesewas: 0,
};

test('shows the phone’s month when the server is in another', async () => {
  const {user} = await renderScreen(routes.Reports, {
    role: 'admin',
    prepare: ({api}) => {
      api.stubRoute('GET /reports/arrears', () => ({
        date: '2020-01-31',
        bands: [],
      }));
      api.stubRoute('GET /reports/month-summary', ({query}) => ({
        month: query.month ?? '2020-01',
        items: [],
        total: ZERO_FIGURES,
      }));
    },
  });

  await user.press(screen.getByRole('tab', {name: 'Month'}));

  expect(
    await screen.findByText('Nothing was recorded in this month.'),
  ).toBeOnTheScreen();
});
