import {groupItems, sortItems, sortNewestFirst} from './collections';
import {addDaysToDate, getBusinessDate} from './dates';
import {isAgreementOpen, summarizeAgreement} from './ledger';
import {memoizeByRecord} from './memoize';
import {sumAmounts} from './money';
import {getExpectedAmount} from './payments';
import {getPromiseStatus, sumPaidTowardPromise} from './promises';

/** @typedef {import('./promises').Interaction} Interaction */

/**
 * @typedef {object} CollectEntry
 * @property {string} id The agreement's id.
 * @property {import('./agreements').Agreement} agreement
 * @property {'overdue' | 'due' | 'promised'} reason
 * @property {string} date The day on which to collect.
 * @property {number} amountPesewas
 * @property {number} daysLate
 * @property {boolean} isDelinquent
 * @property {'paid' | 'not_at_home' | 'refused' | 'promised' | null} outcome What has already happened.
 * @property {string} [promiseDate]
 */

const LOOK_AHEAD_DAYS = 7;
const NO_RECORDS = [];

// A newer promise replaces an older one.
function findOpenPromise(interactions, payments, today) {
  const promise = interactions.find(item => item.promiseDate);
  const isOpen =
    promise && getPromiseStatus(promise, payments, today) === 'open';
  return isOpen ? promise : undefined;
}

function getOutcome(agreement, interactions, promise, today) {
  if (promise?.promiseDate > today) {
    return 'promised';
  }
  if (agreement.lastPaymentDate === today) {
    return 'paid';
  }
  const visit = interactions.find(
    item => item.outcome && getBusinessDate(item.createdAt) === today,
  );
  return visit?.outcome ?? null;
}

function getPromisedAmount(promise, summary, payments) {
  if (!promise.promisePesewas) {
    return getExpectedAmount(summary);
  }
  const remainingPesewas =
    promise.promisePesewas - sumPaidTowardPromise(promise, payments);
  return Math.min(remainingPesewas, summary.balancePesewas);
}

// An open promise has its own entry, which replaces that of an instalment due then or later.
function createEntries(agreement, customerInteractions, payments, today) {
  const summary = summarizeAgreement(agreement, today);
  const interactions = customerInteractions.filter(
    item => (item.agreementId ?? agreement.id) === agreement.id,
  );
  const promise = findOpenPromise(interactions, payments, today);
  const dueEntry = {
    id: agreement.id,
    agreement,
    reason: summary.daysLate > 0 ? 'overdue' : 'due',
    date: summary.daysLate > 0 ? today : summary.nextDue.date,
    amountPesewas: getExpectedAmount(summary),
    daysLate: summary.daysLate,
    isDelinquent: summary.status === 'delinquent',
    outcome: getOutcome(agreement, interactions, promise, today),
    promiseDate: promise?.promiseDate,
  };
  if (!promise) {
    return [dueEntry];
  }
  const promiseEntry = {
    ...dueEntry,
    reason: 'promised',
    date: promise.promiseDate,
    amountPesewas: getPromisedAmount(promise, summary, payments),
  };
  const isDueEarlier = dueEntry.date < promiseEntry.date;
  return isDueEarlier ? [dueEntry, promiseEntry] : [promiseEntry];
}

// A payment changes one agreement, so the entries of most others are reused.
const getEntries = memoizeByRecord(createEntries);

function compareUrgency(first, second) {
  return (
    Boolean(first.outcome) - Boolean(second.outcome) ||
    (second.reason === 'promised') - (first.reason === 'promised') ||
    second.daysLate - first.daysLate
  );
}

/**
 * @param {object} input
 * @param {import('./agreements').Agreement[]} input.agreements One collector's agreements.
 * @param {Interaction[]} input.interactions At least today's, and the promises dated today or later.
 * @param {import('./payments').Payment[]} input.payments The payments that may have kept those promises.
 * @param {string} input.today
 * @returns {{entries: CollectEntry[], upcomingEntries: CollectEntry[], duePesewas: number,
 *   customerCount: number, paidCustomerCount: number, unvisitedCustomerCount: number}}
 *   entries are today's, most urgent first; upcomingEntries are those of the next 7 days, by date.
 */
export function buildCollectList({agreements, interactions, payments, today}) {
  const interactionsByCustomer = groupItems(
    sortNewestFirst(interactions),
    item => item.customerId,
  );
  const paymentsByCustomer = groupItems(payments, item => item.customerId);
  const lastDate = addDaysToDate(today, LOOK_AHEAD_DAYS);
  const allEntries = agreements
    .filter(isAgreementOpen)
    .flatMap(agreement =>
      getEntries(
        agreement,
        interactionsByCustomer.get(agreement.customerId) ?? NO_RECORDS,
        paymentsByCustomer.get(agreement.customerId) ?? NO_RECORDS,
        today,
      ),
    );
  const entries = allEntries.filter(entry => entry.date === today);
  const paidAgreements = agreements.filter(
    agreement => agreement.lastPaymentDate === today,
  );
  const countCustomers = items =>
    new Set(items.map(item => (item.agreement ?? item).customerId)).size;
  return {
    entries: entries.sort(compareUrgency),
    upcomingEntries: sortItems(
      allEntries.filter(entry => entry.date > today && entry.date <= lastDate),
      entry => entry.date,
    ),
    duePesewas: sumAmounts(entries),
    customerCount: countCustomers([...entries, ...paidAgreements]),
    paidCustomerCount: countCustomers(paidAgreements),
    unvisitedCustomerCount: countCustomers(
      entries.filter(entry => !entry.outcome),
    ),
  };
}

/**
 * An overdue agreement that is promised for today matches both filters.
 * @param {ReturnType<typeof buildCollectList>} list
 * @param {'all' | 'overdue' | 'due' | 'promised' | 'week'} filter
 * @returns {CollectEntry[]}
 */
export function filterCollectList({entries, upcomingEntries}, filter) {
  switch (filter) {
    case 'all':
      return entries;
    case 'week':
      return upcomingEntries;
    case 'overdue':
      return entries.filter(entry => entry.daysLate > 0);
    default:
      return entries.filter(entry => entry.reason === filter);
  }
}
