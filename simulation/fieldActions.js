import {randomUUID} from 'node:crypto';
import {addDaysToDate, DAY_MS} from '../src/domain/dates';
import {isAgreementOpen} from '../src/domain/ledger';

const CLOCK_OFFSETS_MS = [0, 0, 0, 0, 1800_000, -3 * DAY_MS, 365 * DAY_MS];
const INVALID_PHONE = '024';

async function saveRecord(phone, entity, save) {
  const record = await phone.runAction(save);
  if (record) {
    phone.journal.writes.push({entity, record});
  }
  return record;
}

function pickOpenAgreement({root, random}) {
  return random.pickItem(root.agreements.all.filter(isAgreementOpen));
}

async function recordPayment(phone) {
  const {root, random, journal} = phone;
  const agreement = pickOpenAgreement(phone);
  if (!agreement) {
    return;
  }
  const amountPesewas = random.nextBoolean(0.05)
    ? agreement.balancePesewas
    : Math.min(random.nextInteger(100, 20_000), agreement.balancePesewas);
  const attempt = {
    id: randomUUID(),
    agreementId: agreement.id,
    amountPesewas,
    method: random.pickItem(['cash', 'cash', 'momo']),
    reference: `R${journal.attempts.size}`,
  };
  journal.addAttempt(attempt);
  const tapCount = random.nextBoolean(0.05) ? 3 : 1;
  if (tapCount > 1) {
    journal.countFault('repeatedTap');
  }
  const results = await Promise.all(
    Array.from({length: tapCount}, () =>
      phone.runAction(() => root.payments.record(attempt)),
    ),
  );
  if (results.some(Boolean)) {
    journal.receipts.push(attempt);
  }
}

async function recordSale(phone) {
  const {root, random, journal} = phone;
  const isInvalid = random.nextBoolean(0.1);
  const customer = await saveRecord(phone, 'customer', () =>
    root.customers.create({
      fullName: `Ɔpɔku ${journal.writes.length}`,
      phone: isInvalid ? INVALID_PHONE : `024${random.nextInteger(1e6, 9e6)}`,
    }),
  );
  const product = random.pickItem(root.products.active);
  if (!customer || !product) {
    return;
  }
  if (isInvalid) {
    journal.countFault('invalidCustomer');
  }
  await saveRecord(phone, 'agreement', () =>
    root.agreements.create({
      customerId: customer.id,
      productId: product.id,
      cashPricePesewas: random.nextInteger(50_000, 300_000),
      depositPesewas: random.pickItem([0, 10_000, 33_333]),
      depositMethod: random.pickItem(['cash', 'momo']),
      markupBasisPoints: random.nextInteger(0, 5000),
      instalmentCount: random.nextInteger(1, 52),
      frequency: random.pickItem(['weekly', 'monthly']),
      firstDueDate: addDaysToDate(
        root.clock.today,
        random.nextInteger(-60, 30),
      ),
    }),
  );
}

async function recordInteraction(phone) {
  const {root, random} = phone;
  const agreement = pickOpenAgreement(phone);
  const fields = random.pickItem([
    {kind: 'visit', outcome: 'not_at_home'},
    {kind: 'note', text: 'Moved to Adum'},
    {
      kind: 'promise',
      promiseDate: addDaysToDate(root.clock.today, 3),
      promisePesewas: 5000,
    },
  ]);
  if (agreement) {
    const {id: agreementId, customerId} = agreement;
    await saveRecord(phone, 'interaction', () =>
      root.interactions.create({...fields, agreementId, customerId}),
    );
  }
}

async function requestVoid(phone) {
  const {root, random} = phone;
  const payment = random.pickItem(root.payments.ownToday);
  if (payment) {
    await saveRecord(phone, 'voidRequest', () =>
      root.payments.requestVoid({
        paymentId: payment.id,
        reason: 'Wrong amount',
      }),
    );
  }
}

async function editCustomer(phone) {
  const {root, random} = phone;
  const customer = random.pickItem(root.customers.all);
  const addressText = random.pickItem(['', 'Bantama', 'Asafo market']);
  if (customer) {
    await phone.runAction(() =>
      root.customers.update(customer.id, {addressText}),
    );
  }
}

function declareHandover(phone) {
  const declaredPesewas = phone.random.nextInteger(100, 50_000);
  return saveRecord(phone, 'handover', () =>
    phone.root.cash.declareHandover({declaredPesewas}),
  );
}

async function workOnTasks(phone) {
  const {root, random, user} = phone;
  const assignee = random.pickItem(root.users.active);
  const [task] = root.tasks.dueNow;
  if (task) {
    await phone.runAction(() => root.tasks.complete(task.id, 'Done'));
  } else if (user.role === 'admin' && assignee) {
    await saveRecord(phone, 'task', () =>
      root.tasks.create({
        assigneeId: assignee.id,
        title: 'Collect arrears',
        type: 'collect',
        dueDate: root.clock.today,
      }),
    );
  }
}

async function addProduct(phone) {
  if (phone.user.role === 'admin') {
    await saveRecord(phone, 'product', () =>
      phone.root.products.create({name: 'Fridge', cashPricePesewas: 120_000}),
    );
  }
}

/** Corrects or retries one rejected item, as a user does in Settings. */
async function resendRejectedItem(phone) {
  const {outbox} = phone.root;
  const item = phone.random.pickItem(
    outbox.items.filter(({status}) => status === 'rejected'),
  );
  if (item?.payload.phone === INVALID_PHONE) {
    await phone.runAction(() => outbox.correct(item.id, {phone: '0244000000'}));
  } else if (item) {
    await phone.runAction(() => outbox.retry(item.id));
  }
}

function toggleNetwork({services, random, journal}) {
  const isOnline = random.nextBoolean(0.7);
  services.network.setOnline(isOnline);
  if (!isOnline) {
    journal.countFault('networkOutage');
  }
}

function changeClock(phone) {
  phone.clockOffsetMs = phone.random.pickItem(CLOCK_OFFSETS_MS);
  phone.root.clock.refreshDate();
  if (phone.clockOffsetMs !== 0) {
    phone.journal.countFault('skewedClock');
  }
}

async function signOut(phone) {
  if (phone.journal.areSignOutsEnabled) {
    phone.journal.countFault('signOut');
    await phone.runAction(() => phone.root.session.signOut());
  }
}

const ACTIONS = {
  recordPayment: {weight: 600, run: recordPayment},
  recordSale: {weight: 90, run: recordSale},
  recordInteraction: {weight: 50, run: recordInteraction},
  editCustomer: {weight: 30, run: editCustomer},
  requestVoid: {weight: 15, run: requestVoid},
  declareHandover: {weight: 15, run: declareHandover},
  workOnTasks: {weight: 40, run: workOnTasks},
  addProduct: {weight: 15, run: addProduct},
  resendRejectedItem: {weight: 15, run: resendRejectedItem},
  toggleNetwork: {weight: 40, run: toggleNetwork},
  changeClock: {weight: 15, run: changeClock},
  signOut: {weight: 4, run: signOut},
};

const ACTION_WEIGHTS = Object.fromEntries(
  Object.entries(ACTIONS).map(([name, {weight}]) => [name, weight]),
);

/** Does one thing that a user, or their surroundings, might do next. */
export async function runFieldAction(phone) {
  await phone.openApp();
  if (phone.isSignedIn) {
    await ACTIONS[phone.random.pickKey(ACTION_WEIGHTS)].run(phone);
  }
}
