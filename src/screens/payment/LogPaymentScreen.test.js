import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {createTestSale, recordTestPayment} from '../../../dev/testing/testFirm';
import {routes} from '../../constants/routes';

function renderPaymentForm({earlierPesewas, services} = {}) {
  return renderScreen(routes.LogPayment, {
    services,
    prepare: async device => {
      const {agreement} = await createTestSale(device);
      if (earlierPesewas) {
        await recordTestPayment(device, agreement, earlierPesewas);
      }
      return {agreementId: agreement.id};
    },
  });
}

async function enterAmount(text) {
  const field = await screen.findByLabelText('Amount received');
  await act(async () => fireEvent.changeText(field, text));
}

const getConfirmButton = () => screen.getByRole('button', {name: /^Confirm/});
const listAmounts = root =>
  root.payments.ownToday.map(payment => payment.amountPesewas);

test('previews the allocation and the balance after', async () => {
  await renderPaymentForm();

  await enterAmount('300');

  expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  expect(screen.getByText('100.00 of 200.00')).toBeOnTheScreen();
  expect(screen.getByText('GHS 900.00')).toBeOnTheScreen();
});

test('blocks an amount above the balance', async () => {
  await renderPaymentForm({earlierPesewas: 30_000});

  await enterAmount('950');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This is more than the balance of GHS 900.00.',
  );
  expect(getConfirmButton()).toBeDisabled();
});

test('records one payment for three taps before a render', async () => {
  const {root} = await renderPaymentForm();
  await enterAmount('300');
  const button = getConfirmButton();

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await screen.findByText('KM202702150002')).toBeOnTheScreen();
  expect(listAmounts(root)).toEqual([30_000]);
});

test('saves while the location request is unanswered', async () => {
  const location = {getPosition: () => new Promise(() => {})};
  await renderPaymentForm({services: {location}});
  await enterAmount('300');

  await pressButton(/^Confirm/);

  expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
});

describe('when storage is full', () => {
  async function failPayment() {
    const app = await renderPaymentForm();
    const storage = app.services.openStorage(
      `kakra-user-${app.root.session.user.id}`,
    );
    await enterAmount('300');
    jest
      .spyOn(storage, 'setMany')
      .mockRejectedValueOnce(new Error('disk is full'));
    await pressButton(/^Confirm/);
    await screen.findByRole('alert');
    return app;
  }

  test('keeps the form and names the cause', async () => {
    await failPayment();

    expect(screen.getByRole('alert')).toHaveTextContent(/storage is full/);
    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('300');
    expect(screen.queryByText('Payment recorded')).toBeNull();
  });

  test('records the payment once after space is freed', async () => {
    const {root} = await failPayment();

    await pressButton(/^Confirm/);

    await screen.findByText('Payment recorded');
    expect(listAmounts(root)).toEqual([30_000]);
  });
});

describe('asking again', () => {
  test.each([
    [
      'repeats a payment of the same day',
      30_000,
      '300',
      'Same amount again?',
      [30_000],
    ],
    [
      'is over 5 times the amount due',
      0,
      '1,000.01',
      'Is this amount right?',
      [],
    ],
  ])(
    'saves nothing yet when the amount %s',
    async (_, earlierPesewas, text, expectedTitle, expectedAmounts) => {
      const {root} = await renderPaymentForm({earlierPesewas});
      await enterAmount(text);

      await pressButton(/^Confirm/);

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
      expect(listAmounts(root)).toEqual(expectedAmounts);
    },
  );

  test('records the payment once confirmed', async () => {
    const {root} = await renderPaymentForm({earlierPesewas: 30_000});
    await enterAmount('300');
    await pressButton(/^Confirm/);

    await pressButton('Yes, record GHS 300.00');

    await screen.findByText('Payment recorded');
    expect(listAmounts(root)).toEqual([30_000, 30_000]);
  });
});

describe('opened without a customer', () => {
  beforeEach(async () => {
    await renderScreen(routes.LogPayment, {
      prepare: async device => void (await createTestSale(device)),
    });
    await pressButton(/Akosua Boateng/);
  });

  test('opens the form for the chosen customer', () => {
    expect(
      screen.getByRole('button', {name: 'Balance 1,200.00'}),
    ).toBeOnTheScreen();
  });

  test('returns to the customers on Back', async () => {
    await pressButton('Back');

    expect(
      await screen.findByRole('heading', {name: 'Who is paying?'}),
    ).toBeOnTheScreen();
  });

  test('returns to the first screen after the receipt', async () => {
    await enterAmount('300');
    await pressButton(/^Confirm/);

    await pressButton('Done');

    expect(
      await screen.findByRole('heading', {name: 'Menu'}),
    ).toBeOnTheScreen();
  });
});

test('asks which agreement when the customer has two', async () => {
  await renderScreen(routes.LogPayment, {
    prepare: async device => {
      const {customer} = await createTestSale(device);
      await createTestSale(device, {
        customerId: customer.id,
        depositPesewas: 70_000,
      });
      return {customerId: customer.id};
    },
  });

  await pressButton(/left of 600\.00/);

  expect(
    screen.getByRole('button', {name: 'Balance 600.00'}),
  ).toBeOnTheScreen();
});

test('corrects a rejected payment of the whole balance', async () => {
  const {root} = await renderScreen(routes.LogPayment, {
    prepare: async device => {
      const {agreement} = await createTestSale(device);
      await recordTestPayment(device, agreement, 120_000, {
        reference: '1'.repeat(61),
      });
      await device.root.sync.syncNow();
      return {outboxItemId: device.root.outbox.failedItems[0].id};
    },
  });
  await fillFields({'Reference (optional)': '0012345'});

  await pressButton('Confirm GHS 1,200.00');

  await act(() => root.sync.syncNow());
  expect(root.outbox.items).toEqual([]);
  expect(root.payments.ownToday).toMatchObject([
    {amountPesewas: 120_000, reference: '0012345'},
  ]);
});
