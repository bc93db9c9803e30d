import {randomUUID} from 'node:crypto';
import {groupItems} from '../../src/domain/collections';
import {getBusinessDate, getMonthStart} from '../../src/domain/dates';
import {summarizeAgreement} from '../../src/domain/ledger';
import {sumAmounts} from '../../src/domain/money';
import {applyItem} from './applyItem';
import {listValidPayments, putPayment} from './ledgers';
import {Refusal} from './Refusal';

const FEED_TYPES = {
  agreements: 'sale',
  payments: 'payment',
  interactions: 'interaction',
};

function putThroughOutbox(request, entity, collectionName) {
  const {database, firmId, params, body, timestamp} = request;
  const exists = database.findRecord(firmId, collectionName, params.id);
  applyItem(request, {
    id: randomUUID(),
    entity,
    recordId: params.id,
    op: exists ? 'update' : 'create',
    payload: body,
    createdAt: timestamp,
  });
  return database.getRecord(firmId, collectionName, params.id);
}

function buildFeedItem({database, firmId}, {collectionName, record}) {
  const {id, customerId, agentId, method, kind, outcome, promiseDate} = record;
  const agreementId = collectionName === 'agreements' ? id : record.agreementId;
  const occurredAt = record.recordedAt ?? record.createdAt;
  return {
    ...{
      id,
      customerId,
      agentId,
      agreementId,
      method,
      kind,
      outcome,
      promiseDate,
    },
    type: FEED_TYPES[collectionName],
    customerName: database.getRecord(firmId, 'customers', customerId).fullName,
    agentName: database.getRecord(firmId, 'users', agentId).name,
    productName: database.findRecord(firmId, 'agreements', agreementId)
      ?.productName,
    amountPesewas: record.amountPesewas ?? record.totalPayablePesewas,
    isVoided: Boolean(record.voidedAt),
    occurredAt,
    receivedAt: occurredAt,
  };
}

function listFeed(request) {
  const {database, firmId, query} = request;
  const matchesAgent = ({agentId}) => !query.agent || agentId === query.agent;
  const payments = listValidPayments(request).filter(matchesAgent);
  return {
    items: [...database.rows.values()]
      .filter(row => row.firmId === firmId && FEED_TYPES[row.collectionName])
      .sort((a, b) => b.createdNumber - a.createdNumber)
      .map(row => buildFeedItem(request, row))
      .filter(
        item => matchesAgent(item) && (!query.type || item.type === query.type),
      ),
    dailyCollections: [...groupItems(payments, ({date}) => date)].map(
      ([date, group]) => ({date, amountPesewas: sumAmounts(group)}),
    ),
  };
}

/** Computes the cards for the whole firm. A test of filters or charts stubs the route. */
function getAnalytics(request) {
  const {database, firmId, timestamp} = request;
  const today = getBusinessDate(timestamp);
  const payments = listValidPayments(request);
  const paymentsToday = payments.filter(({date}) => date === today);
  const paymentsThisMonth = payments.filter(
    ({date}) => date >= getMonthStart(today),
  );
  const sales = database.listRecords('agreements', firmId);
  const summaries = sales.map(sale => summarizeAgreement(sale, today));
  const countStatus = name =>
    summaries.filter(({status}) => status === name).length;
  const openCount = countStatus('active') + countStatus('delinquent');
  return {
    collectedTodayPesewas: sumAmounts(paymentsToday),
    paymentsTodayCount: paymentsToday.length,
    depositsTodayPesewas: sumAmounts(
      sales.filter(({saleDate}) => saleDate === today),
      sale => sale.depositPesewas,
    ),
    collectedThisMonthPesewas: sumAmounts(paymentsThisMonth),
    paymentsThisMonthCount: paymentsThisMonth.length,
    salesThisMonthCount: sales.filter(
      ({saleDate}) => saleDate >= getMonthStart(today),
    ).length,
    collectedInPeriodPesewas: sumAmounts(payments),
    outstandingPesewas: sumAmounts(
      summaries,
      summary => summary.balancePesewas,
    ),
    arrearsPesewas: sumAmounts(summaries, summary => summary.arrearsPesewas),
    agreementCount: sales.length,
    activeAgreementCount: countStatus('active'),
    delinquentAgreementCount: countStatus('delinquent'),
    delinquencyRate: openCount && countStatus('delinquent') / openCount,
    onTimeRate: null,
    openReviewCount: 0,
    unconfirmedHandoverCount: database.listRecords('handovers', firmId).length,
    weeklyCollections: [],
    delinquencyTrend: [],
    forecast: [],
  };
}

export const officeRoutes = {
  'GET /analytics': getAnalytics,
  'GET /feed': listFeed,

  'POST /payments/{id}/void': request => {
    const {database, firmId, params, body, timestamp} = request;
    const payment = database.getRecord(firmId, 'payments', params.id);
    if (payment.voidedAt) {
      throw new Refusal(409, 'already_voided');
    }
    putPayment(request, {
      ...payment,
      voidedAt: timestamp,
      voidReason: body.reason,
    });
  },

  'GET /products': ({database, firmId}) => ({
    items: database.listRecords('products', firmId),
  }),
  'PUT /products/{id}': request =>
    putThroughOutbox(request, 'product', 'products'),

  'GET /tasks': ({database, firmId, user, query}) => ({
    items: database
      .listRecords('tasks', firmId)
      .filter(task => user.role === 'admin' || task.assigneeId === user.id)
      .filter(task => !query.status || task.status === query.status),
  }),
  'PUT /tasks/{id}': request => putThroughOutbox(request, 'task', 'tasks'),
};
