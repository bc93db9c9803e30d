import {observable, runInAction} from 'mobx';
import {QueryRegistry} from './QueryRegistry';

const NOW = '2027-02-15T09:00:00.000Z';
const OFFLINE_ERROR = {code: 'offline'};

function createRegistry(storedValues = new Map()) {
  const sync = observable({
    changeCount: 0,
    isOnline: true,
    syncNow: async () => {},
  });
  const registry = new QueryRegistry({
    sync,
    clock: {today: '2027-02-15', getTimestamp: () => NOW},
    cache: {
      readValue: async key => storedValues.get(key) ?? null,
      writeValue: async (key, value) => storedValues.set(key, value),
    },
  });
  return {registry, sync, storedValues};
}

/** A resource whose first response waits until `respond` is called. */
function createDelayedResource() {
  const resource = {fetchResource: jest.fn(async () => 'later')};
  resource.requested = new Promise(onRequest => {
    resource.fetchResource.mockImplementationOnce(
      () =>
        new Promise(resolve => {
          resource.respond = resolve;
          onRequest();
        }),
    );
  });
  return resource;
}

describe('a query', () => {
  test('shows the stored response and its time when the request fails', async () => {
    const {registry, storedValues} = createRegistry();
    await registry.getQuery('totals', async () => 'stored').refresh();
    const query = createRegistry(storedValues).registry.getQuery('totals', () =>
      Promise.reject(OFFLINE_ERROR),
    );

    await query.refresh();

    expect(query).toMatchObject({
      data: 'stored',
      fetchedAt: NOW,
      error: OFFLINE_ERROR,
    });
  });

  test('does not store a filtered response', async () => {
    const {registry, storedValues} = createRegistry();

    await registry
      .getQuery('totals', async () => 'filtered', {agent: 'a'})
      .refresh();

    expect(storedValues.size).toBe(0);
  });

  test('keeps a response that could not be stored', async () => {
    const {registry} = createRegistry();
    registry.context.cache.writeValue = () =>
      Promise.reject({code: 'storage_failed'});
    const query = registry.getQuery('totals', async () => 'current');

    await query.refresh();

    expect(query).toMatchObject({data: 'current', error: null});
  });

  test('sends one further request for any number of refreshes during a request', async () => {
    const resource = createDelayedResource();
    const query = createRegistry().registry.getQuery(
      'totals',
      resource.fetchResource,
    );
    query.refresh();
    await resource.requested;

    const refreshes = [query.refresh(), query.refresh(), query.refresh()];
    resource.respond('earlier');
    await Promise.all(refreshes);

    expect(resource.fetchResource).toHaveBeenCalledTimes(2);
    expect(query.data).toBe('later');
  });

  test('discards a response that arrives after stop', async () => {
    const {registry, storedValues} = createRegistry();
    const resource = createDelayedResource();
    const query = registry.getQuery('totals', resource.fetchResource);
    const refresh = query.refresh();
    await resource.requested;

    registry.stop();
    resource.respond('late');
    await refresh;

    expect(query.data).toBeNull();
    expect(storedValues.size).toBe(0);
  });
});

describe('a watched query', () => {
  async function watchCounter() {
    const {registry, sync} = createRegistry();
    let requestCount = 0;
    const query = registry.getQuery('totals', async () => ++requestCount);
    const stopWatching = registry.watchQuery(query);
    await query.lastRequest;
    async function notifyChange() {
      runInAction(() => sync.changeCount++);
      await query.lastRequest;
    }
    return {registry, query, stopWatching, notifyChange};
  }

  test('refreshes when the firm has changes', async () => {
    const {query, notifyChange} = await watchCounter();

    await notifyChange();

    expect(query.data).toBe(2);
  });

  test('makes no request once it is no longer watched', async () => {
    const {query, stopWatching, notifyChange} = await watchCounter();

    stopWatching();
    await notifyChange();

    expect(query.data).toBe(1);
  });

  test('is current when sendChange resolves', async () => {
    const {registry, query} = await watchCounter();

    await registry.sendChange(async () => {});

    expect(query.data).toBe(2);
  });
});

describe('a paged query', () => {
  async function createPagedQuery(rows) {
    const listRows = async (client, {cursor = 0}) => ({
      items: rows.slice(cursor, cursor + 2),
      nextCursor: cursor + 2 < rows.length ? cursor + 2 : undefined,
    });
    const query = createRegistry().registry.getPagedQuery('rows', listRows);
    await query.refresh();
    return query;
  }

  test('appends one page for repeated calls of loadMore', async () => {
    const query = await createPagedQuery(['a', 'b', 'c', 'd', 'e']);

    await Promise.all([query.loadMore(), query.loadMore()]);

    expect(query.items).toEqual(['a', 'b', 'c', 'd']);
  });

  test('reads every loaded page again on refresh', async () => {
    const rows = ['a', 'b', 'c', 'd', 'e'];
    const query = await createPagedQuery(rows);
    await query.loadMore();
    rows.splice(2, 1, 'c voided');
    rows.unshift('new');

    await query.refresh();

    expect(query.items).toEqual(['new', 'a', 'b', 'c voided']);
  });
});
