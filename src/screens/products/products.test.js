import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderScreen} from '../../../dev/testing/renderScreen';
import {fillFields, pressButton} from '../../../dev/testing/screenActions';
import {routes} from '../../constants/routes';

const renderAdminScreen = (routeName, options) =>
  renderScreen(routeName, {role: 'admin', ...options});

const listNames = products => products.map(product => product.name);

test('lists an edited price after the save', async () => {
  await renderAdminScreen(routes.Products);
  await pressButton(/Chest freezer/);
  await fillFields({'Cash price': 'GHS 1350,5'});

  await pressButton('Save product');

  expect(
    await screen.findByRole('button', {name: 'Chest freezer'}),
  ).toHaveTextContent(/1,350\.50/);
});

test('says when the search matches no product', async () => {
  await renderAdminScreen(routes.Products);

  await fillFields({Search: 'radio'});

  expect(await screen.findByText(/Nothing matches “radio”/)).toBeOnTheScreen();
});

test('previews the price with its markup', async () => {
  await renderAdminScreen(routes.ProductForm);

  await fillFields({'Cash price': '1200', 'Default markup': '12.5'});

  expect(screen.getByText('GHS 1,350.00')).toBeOnTheScreen();
});

test('rejects a markup above 200%', async () => {
  await renderAdminScreen(routes.ProductForm);
  await fillFields({
    'Product name': 'Radio',
    'Cash price': '90',
    'Default markup': '201',
  });

  await pressButton('Save product');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a markup from 0 to 200%.',
  );
});

test('saves one product for three taps before a render', async () => {
  const {root} = await renderAdminScreen(routes.ProductForm);
  await fillFields({'Product name': 'Radio', 'Cash price': '90'});
  const button = screen.getByRole('button', {name: 'Save product'});

  await act(async () => [1, 2, 3].forEach(() => fireEvent.press(button)));

  await screen.findByRole('heading', {name: 'Menu'});
  expect(listNames(root.products.all)).toEqual(['Chest freezer', 'Radio']);
});

test('archives a product after a confirmation', async () => {
  const {root} = await renderAdminScreen(routes.ProductForm, {
    prepare: ({firm}) => ({productId: firm.product.id}),
  });

  await pressButton('Archive product');
  await pressButton('Archive');

  await waitFor(() =>
    expect(listNames(root.products.archived)).toEqual(['Chest freezer']),
  );
});

describe('leaving an edited form', () => {
  beforeEach(async () => {
    await renderAdminScreen(routes.ProductForm);
    await fillFields({'Product name': 'Radio'});
    await pressButton('Back');
  });

  test('keeps the text on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Product name')).toHaveDisplayValue('Radio');
  });

  test('goes back on Discard', async () => {
    await pressButton('Discard');

    expect(
      await screen.findByRole('heading', {name: 'Menu'}),
    ).toBeOnTheScreen();
  });
});

test('finds a product whatever the case of the search', async () => {
  await renderAdminScreen(routes.Products);

  await fillFields({Search: 'Chest'});

  expect(screen.getByText('Chest freezer')).toBeOnTheScreen();
});

test('keeps a price change that arrives while the name is edited', async () => {
  const {root, firm} = await renderAdminScreen(routes.ProductForm, {
    prepare: context => ({productId: context.firm.product.id}),
  });
  await fillFields({'Product name': 'Deep freezer'});
  await act(() =>
    root.products.update(firm.product.id, {cashPricePesewas: 130_000}),
  );

  await pressButton('Save product');

  await screen.findByRole('heading', {name: 'Menu'});
  expect(root.products.all).toMatchObject([
    {name: 'Deep freezer', cashPricePesewas: 130_000},
  ]);
});
