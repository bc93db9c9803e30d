import {act, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {createTestSale} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

// The server rejects the promise, because its text is over the limit.
async function renderRejectedPromise() {
  const app = await renderScreen(routes.InteractionForm, {
    prepare: async ({device, root}) => {
      const {customer} = await createTestSale(device);
      await root.interactions.create({
        customerId: customer.id,
        kind: 'promise',
        text: 'a'.repeat(1001),
        promiseDate: '2027-02-20',
        promisePesewas: 10_000,
      });
      await root.sync.syncNow();
      return {outboxItemId: root.outbox.failedItems[0].id};
    },
  });
  await fillFields({'Note (optional)': 'After market day'});
  return app;
}

async function getStoredInteraction({root, api}) {
  await act(() => root.sync.syncNow());
  return api.database.listRecords('interactions', root.session.firm.id)[0];
}

test('corrects and resends a rejected promise', async () => {
  const app = await renderRejectedPromise();

  await pressButton('Save promise');

  const expected = {
    text: 'After market day',
    promiseDate: '2027-02-20',
    promisePesewas: 10_000,
  };
  expect(await getStoredInteraction(app)).toMatchObject(expected);
});

test('drops an amount that the correction clears', async () => {
  const app = await renderRejectedPromise();
  await fillFields({'Amount (optional)': ''});

  await pressButton('Save promise');

  expect(await getStoredInteraction(app)).not.toHaveProperty('promisePesewas');
});

test('drops the date of a promise that is corrected to a note', async () => {
  const app = await renderRejectedPromise();
  await app.user.press(screen.getByRole('radio', {name: 'Note'}));

  await pressButton('Save note');

  expect(await getStoredInteraction(app)).not.toHaveProperty('promiseDate');
});
