import {messageStrings, paymentStrings} from '../constants/strings/payments';
import {formatDate, formatDateTime} from './dates';
import {listMoneyReceived} from './history';
import {isAgreementOpen, summarizeAgreement} from './ledger';
import {formatMoney} from './money';
import {getPaymentDate, getTotalPaidAfter, hasAllPayments} from './payments';

/** @typedef {import('./payments').Schemas} Schemas */
/** @typedef {import('./payments').Payment & {kind?: 'deposit'}} Payment */

const STATEMENT_PAYMENT_COUNT = 3;

/**
 * @param {Schemas['Agreement']} agreement
 * @param {Payment} payment A payment or a deposit entry.
 * @param {Payment[]} customerPayments
 * @returns {import('./ledger').AgreementSummary} The agreement as it stood just after payment.
 */
export function summarizeAfterPayment(agreement, payment, customerPayments) {
  const totalPaidPesewas =
    payment.kind === 'deposit'
      ? 0
      : getTotalPaidAfter(agreement, payment, customerPayments);
  return summarizeAgreement(
    {...agreement, totalPaidPesewas, cancelledAt: undefined},
    getPaymentDate(payment),
  );
}

function listBalanceLines({balancePesewas, arrearsPesewas, nextDue}) {
  if (!nextDue) {
    return [messageStrings.paidInFull];
  }
  const dueDate = formatDate(nextDue.date);
  return [
    messageStrings.balance(formatMoney(balancePesewas)),
    arrearsPesewas > 0
      ? messageStrings.overdue(formatMoney(arrearsPesewas), dueDate)
      : messageStrings.nextDue(formatMoney(nextDue.amountPesewas), dueDate),
  ];
}

/**
 * @param {object} receipt
 * @param {Schemas['Firm']} receipt.firm
 * @param {Schemas['Customer']} receipt.customer
 * @param {Schemas['Agreement']} receipt.agreement
 * @param {Payment} receipt.payment
 * @param {import('./ledger').AgreementSummary | null} receipt.summary Null leaves the balance out.
 * @returns {string}
 */
export function buildReceiptText({
  firm,
  customer,
  agreement,
  payment,
  summary,
}) {
  const describeGoods =
    payment.kind === 'deposit'
      ? messageStrings.forDeposit
      : messageStrings.forGoods;
  return [
    messageStrings.receiptHeading(firm.name, payment.receiptNo),
    messageStrings.received(
      formatMoney(payment.amountPesewas),
      customer.fullName,
      paymentStrings.methods[payment.method],
      formatDateTime(payment.recordedAt),
    ),
    describeGoods(agreement.productName),
    payment.reference && messageStrings.reference(payment.reference),
    payment.voidedAt && messageStrings.voided,
    ...(summary && !payment.voidedAt ? listBalanceLines(summary) : []),
  ]
    .filter(Boolean)
    .join('\n');
}

function describeAgreement(agreement, today) {
  const summary = summarizeAgreement(agreement, today);
  return [
    messageStrings.agreementPaid(
      agreement.productName,
      formatMoney(agreement.depositPesewas + summary.paidPesewas),
      formatMoney(agreement.totalPayablePesewas),
    ),
    ...listBalanceLines(summary),
  ];
}

/**
 * Covers the open agreements, or the completed ones when none is open.
 * The latest payments are left out while any payment is missing.
 * @param {object} statement
 * @param {Schemas['Firm']} statement.firm
 * @param {Schemas['Customer']} statement.customer
 * @param {Schemas['Agreement'][]} statement.agreements
 * @param {Payment[]} statement.payments
 * @param {string} statement.today
 * @returns {string}
 */
export function buildStatementText({
  firm,
  customer,
  agreements,
  payments,
  today,
}) {
  const statedAgreements = agreements.some(isAgreementOpen)
    ? agreements.filter(isAgreementOpen)
    : agreements.filter(agreement => !agreement.cancelledAt);
  const hasHistory = statedAgreements.every(agreement =>
    hasAllPayments(agreement, payments),
  );
  const paymentLines = (
    hasHistory ? listMoneyReceived(statedAgreements, payments) : []
  )
    .filter(entry => !entry.voidedAt && entry.kind !== 'opening')
    .slice(0, STATEMENT_PAYMENT_COUNT)
    .map(
      entry =>
        `${formatDate(getPaymentDate(entry))}: ${formatMoney(entry.amountPesewas)}`,
    );
  return [
    messageStrings.statementHeading(
      firm.name,
      customer.fullName,
      formatDate(today),
    ),
    ...statedAgreements.flatMap(agreement =>
      describeAgreement(agreement, today),
    ),
    paymentLines.length > 0 && messageStrings.latestPayments,
    ...paymentLines,
  ]
    .filter(Boolean)
    .join('\n');
}
