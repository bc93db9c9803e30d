import {reaction} from 'mobx';
import {PagedQuery} from './PagedQuery';
import {Query} from './Query';

/** Holds one Query for each resource and filter, and keeps those on screen current. */
export class QueryRegistry {
  queriesByKey = new Map();
  watchedQueries = new Set();

  constructor(context) {
    this.context = context;
  }

  /**
   * @param {string} name
   * @param {(client: object, params: object) => Promise<object>} fetchResource
   * @param {object} [params]
   * @returns {Query}
   */
  getQuery(name, fetchResource, params = {}) {
    return this.getOrCreate(Query, name, fetchResource, params);
  }

  /** @returns {PagedQuery} As getQuery, for a resource that takes a `cursor`. */
  getPagedQuery(name, fetchResource, params = {}) {
    return this.getOrCreate(PagedQuery, name, fetchResource, params);
  }

  /**
   * Refreshes query now and whenever its response may have changed.
   * @param {Query} query
   * @returns {() => void} Stops watching.
   */
  watchQuery(query) {
    const {sync, clock} = this.context;
    this.watchedQueries.add(query);
    const stopReaction = reaction(
      () => [sync.changeCount, sync.isOnline, clock.today],
      () => query.refresh(),
      {fireImmediately: true},
    );
    return () => {
      stopReaction();
      this.watchedQueries.delete(query);
    };
  }

  /**
   * Sends a change, and settles once the local records and watched queries show
   * the server's state. A request that failed may still have been applied.
   * @template T
   * @param {(client: object) => Promise<T>} sendRequest
   * @returns {Promise<T>}
   */
  async sendChange(sendRequest) {
    const result = await sendRequest(this.context.client).catch(error => {
      this.refreshAll();
      throw error;
    });
    await this.refreshAll();
    return result;
  }

  stop() {
    this.queriesByKey.forEach(query => query.stop());
  }

  /** Syncs, and refreshes the watched queries. Never rejects. */
  refreshAll = () => {
    const refreshes = [...this.watchedQueries].map(query => query.refresh());
    return Promise.all([this.context.sync.syncNow(), ...refreshes]);
  };

  getOrCreate(QueryClass, name, fetchResource, params) {
    const filter = JSON.stringify(params);
    const key = name + filter;
    if (!this.queriesByKey.has(key)) {
      const fetchData = cursor =>
        fetchResource(this.context.client, {...params, cursor});
      // Only unfiltered responses are stored, which bounds the cache's size.
      const cacheKey = filter === '{}' ? `office.${name}` : null;
      const query = new QueryClass(this.context, fetchData, cacheKey);
      this.queriesByKey.set(key, query);
    }
    return this.queriesByKey.get(key);
  }
}
