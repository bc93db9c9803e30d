import {act, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {createTestSale} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

async function saveCustomer(fields) {
  await fillFields(fields);
  await pressButton('Save customer');
}

const VALID_FIELDS = {'Full name': 'Efua Ɔpɔku', Phone: '0270000109'};

test('normalises the name, phone and Ghana Card number', async () => {
  const {root} = await renderScreen(routes.CustomerForm);

  await saveCustomer({
    'Full name': ' Efua  Ɔpɔku ',
    Phone: '+233 (0) 27-000-0109',
    'National ID number (optional)': 'gha 1234567890',
  });

  await screen.findByText('Nothing has been sold to this customer yet.');
  const expected = [
    {
      fullName: 'Efua Ɔpɔku',
      phone: '0270000109',
      nationalId: 'GHA-123456789-0',
    },
  ];
  expect(root.customers.all).toMatchObject(expected);
});

test('shows an error beside each invalid field', async () => {
  await renderScreen(routes.CustomerForm);

  await saveCustomer({Phone: '12345'});

  expect(
    await screen.findByText('Enter the customer’s name.'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Enter 10 digits starting with 0/)).toBeOnTheScreen();
});

test('offers the customer who already has the phone number', async () => {
  await renderScreen(routes.CustomerForm, {
    prepare: async device => void (await createTestSale(device)),
  });
  await fillFields({Phone: '+233241234567'});

  await pressButton('Open');

  expect(
    await screen.findByRole('button', {name: 'Call Akosua Boateng'}),
  ).toBeOnTheScreen();
});

test('saves the position captured on request', async () => {
  const {root} = await renderScreen(routes.CustomerForm);
  await pressButton('GPS location (optional)');

  await saveCustomer(VALID_FIELDS);

  await screen.findByRole('button', {name: 'Call Efua Ɔpɔku'});
  expect(root.customers.all).toMatchObject([{lat: 6.6885, lng: -1.6244}]);
});

test('skips the photo with a notice when the camera is denied', async () => {
  const camera = {takePhoto: async () => ({status: 'denied'})};
  await renderScreen(routes.CustomerForm, {services: {camera}});

  await pressButton('Add photo');

  expect(await screen.findByText(/so the photo is skipped/)).toBeOnTheScreen();
});

test('keeps a change to another field that arrives during an edit', async () => {
  const {root} = await renderScreen(routes.CustomerForm, {
    prepare: async device => ({
      customerId: (await createTestSale(device)).customer.id,
    }),
  });
  await screen.findByLabelText('Phone');
  await act(() =>
    root.customers.update(root.customers.all[0].id, {addressText: 'Tafo'}),
  );

  await saveCustomer({Phone: '0270000109'});

  await act(() => root.sync.syncNow());
  expect(root.customers.all).toMatchObject([
    {phone: '0270000109', addressText: 'Tafo'},
  ]);
});

test('corrects and resends a rejected customer', async () => {
  const {root} = await renderScreen(routes.CustomerForm, {
    prepare: async device => {
      await device.root.customers.create({
        fullName: 'A'.repeat(101),
        phone: '0270000109',
      });
      await device.root.sync.syncNow();
      return {outboxItemId: device.root.outbox.failedItems[0].id};
    },
  });

  await saveCustomer({'Full name': 'Efua Ɔpɔku'});

  await act(() => root.sync.syncNow());
  expect(root.outbox.items).toEqual([]);
  expect(root.customers.all).toMatchObject([{fullName: 'Efua Ɔpɔku'}]);
});
