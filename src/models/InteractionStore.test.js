import {
  createTestFirm,
  createTestSale,
  stopTestDevices,
  syncDevice,
} from '../../dev/testing/testFirm';

let firm;

beforeEach(async () => {
  firm = await createTestFirm();
  const {customer} = await createTestSale(firm.admin);
  const createInteraction = fields =>
    firm.admin.root.interactions.create({customerId: customer.id, ...fields});
  await createInteraction({kind: 'promise', promiseDate: '2027-02-20'});
  await createInteraction({kind: 'visit', outcome: 'not_at_home'});
  await createInteraction({kind: 'note', text: 'Moved to Adum'});
  await syncDevice(firm.admin);
  await syncDevice(firm.worker);
  await firm.worker.restart();
});
afterEach(stopTestDevices);

test("lists another agent's promise without loading any history", () => {
  const actual = firm.worker.root.interactions.recentPromises;

  expect(actual).toMatchObject([{promiseDate: '2027-02-20'}]);
});

test("lists today's outcomes and promises until the date changes", () => {
  const {interactions} = firm.worker.root;
  expect(interactions.today.map(({kind}) => kind).sort()).toEqual([
    'promise',
    'visit',
  ]);

  firm.setTime('2027-02-16T00:00:00Z');

  expect(interactions.today).toEqual([]);
});
