import {postOutbox} from '../api/sync';
import {buildChangesUpdate} from './buildChangesUpdate';
import {
  appendReviewedItems,
  applyResults,
  hasFailedInOutage,
  isContentError,
  recordFailedAttempt,
  requeueFailedItems,
  selectBatch,
} from './outboxItems';

/** Later records and values replace earlier ones when the changes are stored. */
function combineChanges(responses) {
  const combined = {};
  for (const {changes} of responses) {
    for (const [name, value] of Object.entries(changes)) {
      combined[name] = Array.isArray(value)
        ? [...(combined[name] ?? []), ...value]
        : value;
    }
  }
  return combined;
}

/**
 * Sends the outbox. After a lost response the server may hold any of its items,
 * so the balances in the answer to some can include the others. Answers are
 * therefore held in memory, and stored together once the others have theirs.
 */
export class OutboxPusher {
  #options;
  #database;
  #heldResponses = [];

  /**
   * @param {object} options
   * @param {import('../storage/LocalDatabase').LocalDatabase} options.database
   * @param {import('../api/client').Client} options.client
   * @param {() => string} options.getTimestamp
   * @param {() => boolean} options.isOnline
   * @param {(isClockSkewed: boolean) => void} options.onStored
   */
  constructor(options) {
    this.#options = options;
    this.#database = options.database;
  }

  /** Resolves when no item is left to send. */
  async pushItems() {
    const skippedIds = new Set();
    let itemError = null;
    let batch;
    while ((batch = this.#selectBatch(skippedIds)).length > 0) {
      try {
        await this.#pushBatch(batch, skippedIds);
      } catch (error) {
        if (batch.length > 1 || !isContentError(error)) {
          throw error;
        }
        skippedIds.add(batch[0].id);
        itemError = error;
      }
    }
    await this.#storeResponses();
    if (itemError) {
      throw itemError;
    }
  }

  requeueFailedItems() {
    return this.#database.commit(({outbox}) =>
      outbox.some(item => item.status === 'failed')
        ? {outbox: requeueFailedItems(outbox)}
        : null,
    );
  }

  #selectBatch(skippedIds, items = this.#database.state.outbox) {
    const answeredIds = new Set(this.#listHeldResults().map(({id}) => id));
    return selectBatch(
      items.filter(item => !answeredIds.has(item.id)),
      skippedIds,
    );
  }

  #listHeldResults() {
    return this.#heldResponses.flatMap(response => response.results);
  }

  async #pushBatch(batch, skippedIds) {
    // An item that is written from here on has never been sent.
    const earlierItems = this.#database.state.outbox;
    this.#heldResponses.push(await this.#sendBatch(batch));
    if (earlierItems.some(hasFailedInOutage)) {
      await this.requeueFailedItems();
    } else if (this.#selectBatch(skippedIds, earlierItems).length === 0) {
      await this.#storeResponses();
    }
  }

  async #sendBatch(batch) {
    const {client, getTimestamp, isOnline} = this.#options;
    const items = appendReviewedItems(batch, this.#database.state.outbox);
    try {
      return await postOutbox(client, items, getTimestamp());
    } catch (error) {
      if (error.status !== 401 && isOnline()) {
        await this.#database.commit(({outbox}) => ({
          outbox: recordFailedAttempt(outbox, batch, error),
        }));
      }
      throw error;
    }
  }

  async #storeResponses() {
    const responses = this.#heldResponses;
    if (
      responses.length === 0 ||
      this.#database.state.outbox.some(hasFailedInOutage)
    ) {
      return;
    }
    await this.#database.commit(state =>
      buildChangesUpdate(
        state,
        combineChanges(responses),
        applyResults(state.outbox, this.#listHeldResults()),
      ),
    );
    this.#heldResponses = [];
    this.#options.onStored(responses.at(-1).isClockSkewed ?? false);
  }
}
