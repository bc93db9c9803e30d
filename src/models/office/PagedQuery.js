import {computed, makeObservable, observable} from 'mobx';
import {Query} from './Query';

/** A Query whose `data` is the list of `{items, nextCursor}` pages loaded so far. */
export class PagedQuery extends Query {
  isLoadingMore = false;

  constructor(context, fetchData, cacheKey) {
    super(context, fetchData, cacheKey);
    makeObservable(this, {isLoadingMore: observable, items: computed});
  }

  get items() {
    return this.data?.flatMap(page => page.items) ?? [];
  }

  get nextCursor() {
    return this.data?.at(-1).nextCursor;
  }

  /** @returns {Promise<void>} Never rejects; a failure is kept in `error`. */
  loadMore = async () => {
    if (this.isLoadingMore || !this.nextCursor) {
      return;
    }
    this.setState({isLoadingMore: true});
    await this.enqueueRequest(async () => {
      if (this.nextCursor) {
        const page = await this.fetchData(this.nextCursor);
        this.setState({data: [...this.data, page], error: null});
      }
    });
    this.setState({isLoadingMore: false});
  };

  getCachedData() {
    return this.data.slice(0, 1);
  }

  // Any loaded row may have changed, such as by a void, so every page is read again.
  async fetchLatest() {
    const pageCount = this.data?.length ?? 1;
    const pages = [await this.fetchData()];
    while (pages.length < pageCount && pages.at(-1).nextCursor) {
      pages.push(await this.fetchData(pages.at(-1).nextCursor));
    }
    return pages;
  }
}
