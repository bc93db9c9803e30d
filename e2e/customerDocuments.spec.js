import {readFile} from 'node:fs/promises';
import {expect, test} from './support';
import {fillFields, openPortfolio} from './support/fieldSteps';

async function readFileSignature({path}) {
  return (await readFile(path)).toString('latin1', 0, 5);
}

test('a photo taken on one device shows on another', async ({
  admin,
  worker,
  openDevice,
}) => {
  const phone = await openDevice(worker);
  await phone.grantCamera();
  await phone.getButton('New customer').click();
  await fillFields(phone, {'Full name': 'Efua Ɔpɔku', Phone: '0270000109'});
  const photo = {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await phone.page.screenshot(),
  };
  await phone.pickFile(phone.getButton('Add photo'), photo);
  await expect(phone.getButton('Change photo')).toBeVisible();
  await phone.getButton('Save customer').click();

  const office = await openDevice(admin);
  await openPortfolio(office, 'Efua Ɔpɔku');

  await expect(
    office.page.getByRole('img', {name: 'Photo of Efua Ɔpɔku'}).first(),
  ).toBeVisible();
});

test.describe('with a sale', () => {
  test.beforeEach(({worker, sale}) => worker.createPayment(sale));

  test('a worker shares the statement as a PDF', async ({
    worker,
    customer,
    openDevice,
  }) => {
    const phone = await openDevice(worker);
    await openPortfolio(phone, customer.fullName);
    await phone.getButton('Send statement').click();

    const file = await phone.receiveSharedFile(phone.getButton('Share as PDF'));

    expect(await readFileSignature(file)).toBe('%PDF-');
  });

  test('a worker shares the agreement as a PDF', async ({
    worker,
    customer,
    product,
    openDevice,
  }) => {
    const phone = await openDevice(worker);
    await openPortfolio(phone, customer.fullName);
    await phone.getButton(product.name).click();
    await phone.getButton('More actions').click();

    const file = await phone.receiveSharedFile(
      phone.getButton('Share agreement as PDF'),
    );

    expect(await readFileSignature(file)).toBe('%PDF-');
  });
});
