import {expect, test} from './support';

async function openProducts(openDevice, admin) {
  const phone = await openDevice(admin);
  await phone.getTab('Menu').click();
  await phone.getButton('Products').click();
  return phone;
}

async function listProducts(admin) {
  return (await admin.sendRequest('GET', '/products')).items;
}

test('a product added offline reaches the server after reconnecting', async ({
  admin,
  openDevice,
}) => {
  const phone = await openProducts(openDevice, admin);
  await phone.goOffline();
  await phone.getButton('Add product').click();
  await phone.getField('Product name').fill('Motorbike 125cc');
  await phone.getField('Cash price').fill('GH₵ 9,600');
  await phone.getField('Default markup').fill('12.5');
  await phone.getButton('Save product').click();
  await expect(phone.getButton('Motorbike 125cc')).toContainText('Not synced');

  await phone.goOnline();

  const expected = {
    name: 'Motorbike 125cc',
    cashPricePesewas: 960_000,
    defaultMarkupBasisPoints: 1250,
  };
  await expect.poll(() => listProducts(admin)).toMatchObject([expected]);
});

test('an archived product can be restored', async ({
  admin,
  product,
  openDevice,
}) => {
  const phone = await openProducts(openDevice, admin);
  await phone.getButton(product.name).click();
  await phone.getButton('Archive product').click();
  await phone.getButton(/^Archive$/).click();
  await expect
    .poll(() => listProducts(admin))
    .toMatchObject([{archived: true}]);

  await phone.page.getByRole('radio', {name: 'Archived'}).click();
  await phone.getButton(product.name).click();
  await phone.getButton('Restore product').click();

  await expect
    .poll(() => listProducts(admin))
    .toMatchObject([{archived: false}]);
});
