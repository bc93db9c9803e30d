import {
  createTestFirm,
  createTestSale,
  recordTestPayment,
  stopTestDevices,
  syncDevice,
} from '../../dev/testing/testFirm';

let firm, worker, customers;

beforeEach(async () => {
  firm = await createTestFirm();
  worker = firm.worker;
  customers = worker.root.customers;
});
afterEach(stopTestDevices);

const listNames = records => records.map(customer => customer.fullName);
const createCustomer = (fullName, fields) =>
  customers.create({fullName, phone: '0244000000', ...fields});

test('keeps customers in name order as they are added and renamed', async () => {
  const {id} = await createCustomer('Abena');
  await createCustomer('Ɔpɔku');
  expect(listNames(customers.all)).toEqual(['Abena', 'Ɔpɔku']);

  await createCustomer('kwame');
  await customers.update(id, {fullName: 'Yaa'});

  expect(listNames(customers.all)).toEqual(['kwame', 'Ɔpɔku', 'Yaa']);
});

test.each([
  ['owing', ['Due today', 'Eight days late', 'One day late', 'Sold by Ama']],
  ['delinquent', ['Eight days late']],
  ['mine', ['Due today', 'Eight days late', 'One day late']],
])('filters by %s', async (filter, expected) => {
  const createSale = (device, fullName, firstDueDate = '2027-03-15') =>
    createTestSale(device, {customer: {fullName}, firstDueDate});
  await createSale(firm.admin, 'Sold by Ama');
  await createSale(worker, 'Due today', '2027-02-15');
  await createSale(worker, 'One day late', '2027-02-14');
  await createSale(worker, 'Eight days late', '2027-02-07');
  const {agreement} = await createSale(worker, 'Paid');
  worker.setOnline(false);
  await createCustomer('No sale');
  await recordTestPayment(worker, agreement, 120_000);

  expect(listNames(customers.search('', filter))).toEqual(expected);
});

test("totals a customer's open agreements", async () => {
  const {customer} = await createTestSale(worker, {firstDueDate: '2027-02-07'});
  await createTestSale(worker, {customerId: customer.id});

  expect(customers.getSummary(customer.id)).toMatchObject({
    status: 'delinquent',
    balancePesewas: 240_000,
    arrearsPesewas: 20_000,
    daysLate: 8,
  });
});

test.each([{phone: '+233 24 400 0000'}, {nationalId: 'gha 123456789 0'}])(
  'finds a duplicate by %j',
  async query => {
    await createCustomer('Abena', {nationalId: 'GHA-123456789-0'});
    await createCustomer('Kwame', {phone: '0209999999'});

    expect(listNames(customers.findDuplicates(query))).toEqual(['Abena']);
  },
);

test("keeps two users' edits of different fields", async () => {
  const {customer} = await createTestSale(worker);
  await syncDevice(firm.admin);
  worker.setOnline(false);
  const {fullName, phone, addressText} = customer;
  const formValues = {fullName, phone, addressText};

  await firm.admin.root.customers.update(customer.id, {
    ...formValues,
    phone: '0209999999',
  });
  await customers.update(customer.id, {...formValues, addressText: 'Adum'});
  await syncDevice(firm.admin);
  await syncDevice(worker);

  const expected = {phone: '0209999999', addressText: 'Adum'};
  expect(customers.getById(customer.id)).toMatchObject(expected);
});

test('does not rebuild the customer list when a payment is saved', async () => {
  const {agreement} = await createTestSale(worker);
  const expected = customers.all;

  await recordTestPayment(worker, agreement, 100);
  await syncDevice(worker);

  expect(customers.all).toBe(expected);
});
