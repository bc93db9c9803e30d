import {reviewStrings as strings} from '../constants/strings/review';
import {formatMoney} from './money';

/** @typedef {import('../services/api/schema').components['schemas']} Schemas */

// The server keeps these records outside the ledger until they are accepted.
const UNAPPLIED_KINDS = ['rejected_payment', 'recorded_after_deactivation'];
const REFUNDABLE_KINDS = [
  ...UNAPPLIED_KINDS,
  'overpayment',
  'cancelled_agreement',
];

/** @type {(review: Schemas['Review']) => Schemas['ReviewResolution'][]} */
export function listResolutions({kind, entity}) {
  const isRefundable =
    REFUNDABLE_KINDS.includes(kind) &&
    ['payment', 'agreement'].includes(entity);
  return isRefundable ? ['accept', 'refunded', 'void'] : ['accept', 'void'];
}

/** @type {(review: Schemas['Review']) => string} What happened, in the Admin's words. */
export function explainReview(review) {
  const {agentName, reason, creditPesewas, rejection, entity} = review;
  return strings.explanations[review.kind]({
    agentName,
    reason,
    credit: creditPesewas > 0 && formatMoney(creditPesewas),
    cause:
      strings.rejectionCauses[rejection?.code] ?? strings.otherRejectionCause,
    recordName: strings.recordNames[entity],
  });
}

/** @type {(review: Schemas['Review'], resolution: Schemas['ReviewResolution']) => string} */
export function explainResolution(review, resolution) {
  const isUnapplied = UNAPPLIED_KINDS.includes(review.kind);
  return (
    (isUnapplied && strings.unappliedEffects[resolution]) ||
    strings.resolutions[resolution].effect
  );
}
