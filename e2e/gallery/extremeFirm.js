import {addMonthsToDate} from '../../src/domain/dates';
import {Account, getToday} from '../support';

const LARGE_AMOUNT_PESEWAS = 123_456_789;

export const NARROW_SCREEN = {viewport: {width: 320, height: 780}};

/** Creates a firm with 40-character names and amounts of GHS 1,234,567.89. */
export async function createExtremeFirm() {
  const admin = await Account.signUp({
    name: 'Nana Akosua Frimpomaa Ɔpɔku-Agyemang Snr',
    firmName: 'Nyame Ne Hene Electricals and Furnishing',
  });
  const worker = await admin.createWorker({
    name: 'Emmanuel Kwabena Oppong-Kyekyeku Boateng',
  });
  const product = await admin.createProduct({
    name: 'Samsung side-by-side refrigerator, 647 L',
    cashPricePesewas: 3 * LARGE_AMOUNT_PESEWAS,
  });
  const customer = await worker.createCustomer({
    fullName: 'Maame Ɛfua Nyarkoaa Kwarteng-Amaniampong',
    addressText: 'Behind the Presbyterian basic school, Atonsu Agogo, Kumasi',
  });
  const sale = await admin.createSale(customer, product, {
    cashPricePesewas: product.cashPricePesewas,
    depositPesewas: 0,
    markupBasisPoints: 0,
    instalmentCount: 3,
    openingPaidPesewas: 0,
    saleDate: addMonthsToDate(getToday(), -4),
    firstDueDate: addMonthsToDate(getToday(), -2),
  });
  await admin.sendRequest('POST', '/collector-assignments', {
    collectorId: worker.id,
    agreementIds: [sale.id],
  });
  await worker.createPayment(sale, {amountPesewas: LARGE_AMOUNT_PESEWAS});
  await worker.createRecord('handover', {
    declaredPesewas: LARGE_AMOUNT_PESEWAS,
    createdAt: new Date().toISOString(),
  });
  await admin.createTask(worker, {
    title: `Collect the arrears from ${customer.fullName}`,
    customerId: customer.id,
  });
  return {admin, worker};
}
