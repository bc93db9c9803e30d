import {getAnalytics} from '../../services/api/analytics';
import {listAuditEntries} from '../../services/api/audit';
import {confirmHandover, listCashBalances} from '../../services/api/cash';
import {listFeed} from '../../services/api/feed';
import {updateFirm} from '../../services/api/firm';
import {getArrearsReport, getMonthSummary} from '../../services/api/reports';
import {listReviews, resolveReview} from '../../services/api/reviews';
import {CorrectionStore} from './CorrectionStore';
import {DocumentStore} from './DocumentStore';
import {ImportStore} from './ImportStore';
import {QueryRegistry} from './QueryRegistry';
import {WorkforceStore} from './WorkforceStore';

/** Figures that the server computes, and the actions that need its answer. */
export class OfficeStore {
  constructor(context) {
    this.queries = new QueryRegistry(context);
    this.workforce = new WorkforceStore(this.queries);
    this.corrections = new CorrectionStore(this.queries);
    this.documents = new DocumentStore(context);
    this.imports = new ImportStore(context);
  }

  stop() {
    this.queries.stop();
  }

  /** @param {{from?: string, to?: string, agent?: string}} [filter] */
  getAnalyticsQuery(filter) {
    return this.queries.getQuery('analytics', getAnalytics, filter);
  }

  /** @param {{type?: string, agent?: string, from?: string, to?: string}} [filter] */
  getFeedQuery(filter) {
    return this.queries.getPagedQuery('feed', listFeed, filter);
  }

  /** @param {'open' | 'resolved'} status */
  getReviewsQuery(status) {
    const filter = status === 'open' ? {} : {status};
    return this.queries.getPagedQuery('reviews', listReviews, filter);
  }

  getCashBalancesQuery() {
    return this.queries.getQuery('cashBalances', listCashBalances);
  }

  getAuditQuery() {
    return this.queries.getPagedQuery('audit', listAuditEntries);
  }

  getArrearsQuery() {
    return this.queries.getQuery('arrears', getArrearsReport);
  }

  /** @param {string} [month] `YYYY-MM`; the current month when absent. */
  getMonthSummaryQuery(month) {
    return this.queries.getQuery('monthSummary', getMonthSummary, {month});
  }

  resolveReview(reviewId, {resolution, note}) {
    return this.queries.sendChange(client =>
      resolveReview(client, reviewId, {resolution, note}),
    );
  }

  confirmHandover(handoverId, countedPesewas) {
    return this.queries.sendChange(client =>
      confirmHandover(client, handoverId, countedPesewas),
    );
  }

  updateFirm(fields) {
    return this.queries.sendChange(client => updateFirm(client, fields));
  }
}
