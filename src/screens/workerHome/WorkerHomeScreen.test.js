import {screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {
  createTestSale,
  recordTestPayment,
  syncDevice,
} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

const findTodayCard = () =>
  screen.findByRole('button', {name: /Collected today/});

test('totals today’s payments and the cash in hand', async () => {
  await renderScreen(routes.WorkerHome, {
    prepare: async ({device}) => {
      const {agreement} = await createTestSale(device);
      await recordTestPayment(device, agreement, 30_000);
      await syncDevice(device);
    },
  });

  expect(await findTodayCard()).toHaveTextContent(
    /GHS 300.001 paymentCash in hand 500.00/,
  );
});

test('says that the total is incomplete while the history downloads', async () => {
  await renderScreen(routes.WorkerHome, {
    prepare: async ({api, device}) => {
      api.stubRoute('GET /sync', () => {
        device.setOnline(false);
        return {
          cursor: 'history',
          isReset: true,
          hasMore: true,
          firstSync: {stage: 'history', sentCount: 1, totalCount: 2},
          changes: {},
        };
      });
      api.setFault(() => (device.root.sync.isOnline ? null : 'offline'));
      await device.root.sync.syncNow();
    },
  });

  expect(await findTodayCard()).toHaveTextContent(/still downloading/);
});
