import * as correctionsApi from '../../services/api/corrections';

const MAX_ASSIGNMENT_COUNT = 1000;

/** An Admin's changes to the ledger. Each resolves once the local records show it. */
export class CorrectionStore {
  /** @param {import('./QueryRegistry').QueryRegistry} queries */
  constructor(queries) {
    this.queries = queries;
  }

  voidPayment(paymentId, reason) {
    return this.queries.sendChange(client =>
      correctionsApi.voidPayment(client, paymentId, reason),
    );
  }

  cancelAgreement(agreementId, {reason, outcome, courtOrderReference}) {
    const request = {reason, outcome, courtOrderReference};
    return this.queries.sendChange(client =>
      correctionsApi.cancelAgreement(client, agreementId, request),
    );
  }

  reassignAgreements(agreementIds, collectorId) {
    return this.queries.sendChange(async client => {
      const remainingIds = [...agreementIds];
      while (remainingIds.length > 0) {
        await correctionsApi.assignCollector(client, {
          collectorId,
          agreementIds: remainingIds.splice(0, MAX_ASSIGNMENT_COUNT),
        });
      }
    });
  }
}
