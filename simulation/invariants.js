import {isDeepStrictEqual} from 'node:util';
import {autorun} from 'mobx';
import {groupItems, sortItems} from '../src/domain/collections';
import {
  applyPayment,
  createLedgerState,
  getBalance,
} from '../src/domain/ledger';
import {sumAmounts} from '../src/domain/money';
import {getPaymentDate} from '../src/domain/payments';
import {ENTITIES} from '../src/services/sync/entities';

function findDifference(subject, actual, expected) {
  return isDeepStrictEqual(actual, expected)
    ? []
    : [
        `${subject}: expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual)}`,
      ];
}

function findRecordDifferences(subject, actualRecords, expectedRecords) {
  const [actual, expected] = [actualRecords, expectedRecords].map(records =>
    groupItems(records, record => record.id),
  );
  return [...new Set([...actual.keys(), ...expected.keys()])].flatMap(id =>
    findDifference(`${subject} ${id}`, actual.get(id), expected.get(id)),
  );
}

/** Every payment that showed a receipt is in PostgreSQL exactly once, or in review. So is every deposit. */
export async function checkReceipts({server, office, journal}, snapshot) {
  const readFirmRows = statement =>
    server.database.readRows(`${statement} WHERE firm_id = $1`, [
      office.firmId,
    ]);
  const rows = await readFirmRows(
    'SELECT id, agreement_id, amount_pesewas::int, reference FROM payments',
  );
  const reviews = await readFirmRows('SELECT record_id FROM reviews');
  const reviewedIds = new Set(reviews.map(review => review.record_id));
  const rowsByReference = groupItems(rows, row => row.reference);

  const unstored = journal.receipts.filter(
    ({reference}) => !rowsByReference.has(reference),
  );
  const lost = unstored.filter(({id}) => !reviewedIds.has(id));
  const changedRows = rows.flatMap(row => {
    const attempt = journal.attempts.get(row.reference);
    return findDifference(
      `payment ${row.reference}`,
      [row.id, row.agreement_id, row.amount_pesewas],
      [attempt?.id, attempt?.agreementId, attempt?.amountPesewas],
    );
  });
  const missingWrites = journal.writes.filter(({entity, record}) => {
    const records = snapshot.listRecords(ENTITIES[entity].collectionName);
    const excusedIds =
      record.depositPesewas > 0 ? reviewedIds : journal.discardedIds;
    return (
      !records.some(({id}) => id === record.id) && !excusedIds.has(record.id)
    );
  });
  return {
    counts: {
      inReview: unstored.length - lost.length,
      lost: lost.length,
      duplicated: rows.length - rowsByReference.size,
    },
    violations: [
      ...lost.map(
        ({id}) =>
          `payment ${id} showed a receipt and is lost (discarded as refused: ${journal.discardedIds.has(id)})`,
      ),
      ...missingWrites.map(
        ({entity, record}) => `${entity} ${record.id} is lost`,
      ),
      ...changedRows,
    ],
  };
}

/** Each balance on the server equals what the app's rules give for the agreement's payments. */
export function checkLedgers({listRecords, graceDays}) {
  const paymentsByAgreement = groupItems(
    listRecords('payments')
      .filter(payment => !payment.voidedAt)
      .map(payment => ({...payment, date: getPaymentDate(payment)})),
    payment => payment.agreementId,
  );
  return listRecords('agreements').flatMap(agreement => {
    const payments = paymentsByAgreement.get(agreement.id) ?? [];
    const state = sortItems(payments, payment => payment.date).reduce(
      (previous, payment) =>
        applyPayment(previous, payment, agreement, graceDays),
      createLedgerState(agreement, graceDays),
    );
    const {
      totalPaidPesewas,
      balancePesewas,
      delinquentFromDate = null,
    } = agreement;
    return findDifference(
      `ledger of ${agreement.id}`,
      [totalPaidPesewas, balancePesewas, delinquentFromDate],
      [
        sumAmounts(payments),
        getBalance({...agreement, ...state}),
        state.delinquentFromDate,
      ],
    );
  });
}

function calculateCashHeld(listOwnRecords) {
  const payments = listOwnRecords('payments').filter(
    ({method, voidedAt}) => method === 'cash' && !voidedAt,
  );
  const sales = listOwnRecords('agreements').filter(
    ({depositMethod, cancelOutcome}) =>
      depositMethod === 'cash' && cancelOutcome !== 'mistake',
  );
  return (
    sumAmounts(payments) +
    sumAmounts(sales, sale => sale.depositPesewas) -
    sumAmounts(
      listOwnRecords('handovers'),
      handover => handover.countedPesewas ?? 0,
    )
  );
}

/** What the phone's stores show equals what the server holds for its user. */
export async function checkPhone(
  {name, root, user},
  {listRecords, cashHeldPesewas},
) {
  const customerIds = root.customers.all.map(customer => customer.id);
  await Promise.all(customerIds.map(id => root.history.load(id)));
  const shownRecords = {
    users: root.users.all,
    products: root.products.all,
    customers: root.customers.all,
    agreements: root.agreements.all,
    payments: customerIds.flatMap(id => root.payments.listByCustomer(id)),
    interactions: customerIds.flatMap(id =>
      root.interactions.listByCustomer(id),
    ),
    tasks: root.tasks.all,
    handovers: root.cash.handovers,
    voidRequests:
      root.session.account.database.collections.voidRequests.listRecords(),
  };
  const listOwnRecords = collectionName =>
    listRecords(collectionName).filter(record => record.agentId === user.id);
  const paymentsToday = listOwnRecords('payments').filter(
    payment =>
      !payment.voidedAt && getPaymentDate(payment) === root.clock.today,
  );
  const expectedCashPesewas = calculateCashHeld(listOwnRecords);
  return [
    ...Object.entries(shownRecords).flatMap(([collectionName, records]) =>
      findRecordDifferences(
        `${name} ${collectionName}`,
        records,
        listRecords(collectionName),
      ),
    ),
    ...findDifference(
      `${name} cash held on the phone and the server`,
      [root.cash.heldPesewas, cashHeldPesewas],
      [expectedCashPesewas, expectedCashPesewas],
    ),
    ...findDifference(
      `${name} collected today`,
      root.payments.todayTotals.collectedPesewas,
      sumAmounts(paymentsToday),
    ),
  ];
}

/**
 * At no moment does a phone count an unsynced payment twice, and so show more paid than users entered.
 * A payment that was once refused is exempt: the office can accept it in Review before the phone learns of that.
 */
export function watchShownTotals({name, root, journal}) {
  return autorun(() => {
    const payments = root.payments?.unsynced ?? [];
    for (const payment of payments.filter(({isRejected}) => isRejected)) {
      journal.refusedIds.add(payment.id);
    }
    for (const [id, group] of groupItems(
      payments,
      payment => payment.agreementId,
    )) {
      const exempt = group.filter(payment =>
        journal.refusedIds.has(payment.id),
      );
      const shownPesewas =
        root.agreements.getById(id)?.totalPaidPesewas - sumAmounts(exempt);
      const attemptedPesewas = journal.attemptedPesewasByAgreement.get(id);
      if (shownPesewas > attemptedPesewas) {
        journal.violations.add(
          `${name} showed ${shownPesewas} paid on ${id}, above the ${attemptedPesewas} entered`,
        );
      }
    }
  });
}
