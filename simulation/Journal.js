/** What one run did, as its users saw it. The invariants compare the server with this. */
export class Journal {
  areFaultsEnabled = false;
  /** Whether users may be signed out, and may discard refused items. */
  areSignOutsEnabled = true;
  /** Every payment that a user tried to save, by its unique reference. */
  attempts = new Map();
  attemptedPesewasByAgreement = new Map();
  /** The payments that showed a receipt. */
  receipts = [];
  /** The other records that a user saw saved, as `{entity, record}`. */
  writes = [];
  refusedIds = new Set();
  discardedIds = new Set();
  faultCounts = {};
  violations = new Set();
  /** Requests that are still travelling to the server. */
  lateRequests = [];

  addAttempt(attempt) {
    const {reference, agreementId, amountPesewas} = attempt;
    const totals = this.attemptedPesewasByAgreement;
    this.attempts.set(reference, attempt);
    totals.set(agreementId, (totals.get(agreementId) ?? 0) + amountPesewas);
  }

  countFault(kind) {
    this.faultCounts[kind] = (this.faultCounts[kind] ?? 0) + 1;
  }

  /** Draws one of weights' keys. `none`, and every draw while faults are off, gives null. */
  drawFault(random, weights) {
    const kind = this.areFaultsEnabled ? random.pickKey(weights) : 'none';
    if (kind === 'none') {
      return null;
    }
    this.countFault(kind);
    return kind;
  }
}
