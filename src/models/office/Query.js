import {action, makeObservable, observable, observableRef} from 'mobx';
import {getBusinessDate} from '../../domain/dates';

/**
 * The last response to one server request. Requests run one at a time, so an
 * older response never replaces a newer one.
 */
export class Query {
  data = null;
  error = null;
  /** When the server sent `data`, as an ISO time. */
  fetchedAt = null;
  isStopped = false;

  lastRequest = Promise.resolve();
  queuedRefresh = null;

  /**
   * @param {{cache: object, clock: object, sync: object}} context
   * @param {(cursor?: string) => Promise<object>} fetchData
   * @param {string | null} cacheKey Where the response is kept for offline use.
   */
  constructor(context, fetchData, cacheKey) {
    this.context = context;
    this.fetchData = fetchData;
    this.cacheKey = cacheKey;
    makeObservable(this, {
      data: observableRef,
      error: observableRef,
      fetchedAt: observable,
      setState: action,
    });
  }

  /** True while `data` cannot be brought up to date, or its "today" is an earlier day. */
  get isStale() {
    const {clock, sync} = this.context;
    return (
      this.data !== null &&
      (this.error !== null ||
        !sync.isOnline ||
        getBusinessDate(this.fetchedAt) < clock.today)
    );
  }

  /**
   * Calls made during a request share one further request.
   * @returns {Promise<void>} Never rejects; a failure is kept in `error`.
   */
  refresh = () => {
    this.queuedRefresh ??= this.enqueueRequest(async () => {
      this.queuedRefresh = null;
      await this.restoreFromCache();
      const data = await this.fetchLatest();
      const fetchedAt = this.context.clock.getTimestamp();
      this.setState({data, fetchedAt, error: null});
      await this.saveToCache();
    });
    return this.queuedRefresh;
  };

  stop() {
    this.isStopped = true;
  }

  fetchLatest() {
    return this.fetchData();
  }

  getCachedData() {
    return this.data;
  }

  enqueueRequest(sendRequest) {
    this.lastRequest = this.lastRequest
      .then(() => (this.isStopped ? undefined : sendRequest()))
      .catch(error => this.setState({error}));
    return this.lastRequest;
  }

  setState(state) {
    if (!this.isStopped) {
      Object.assign(this, state);
    }
  }

  async restoreFromCache() {
    if (this.data) {
      return;
    }
    this.setState({error: null});
    if (this.cacheKey) {
      // An unreadable copy must not prevent the request that replaces it.
      const read = this.context.cache.readValue(this.cacheKey);
      this.setState(await read.catch(() => null));
    }
  }

  async saveToCache() {
    if (this.cacheKey && !this.isStopped) {
      const value = {data: this.getCachedData(), fetchedAt: this.fetchedAt};
      // The figures on screen are current even when the phone's storage is full.
      await this.context.cache.writeValue(this.cacheKey, value).catch(() => {});
    }
  }
}
