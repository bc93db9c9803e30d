import {observable, runInAction} from 'mobx';
import {classifyError} from '../api/errors';
import {getRetryDelayMs} from './backoff';

/** Runs rounds one at a time: on request, on a backoff timer after a failure, and on a polling timer. */
export class SyncLoop {
  state = observable({error: null}, {}, {deep: false});
  #options;
  #run = null;
  #timer = null;
  #isRequested = false;
  #isStopped = false;
  #failureCount = 0;

  /**
   * @param {object} options
   * @param {() => Promise<void>} options.runRound
   * @param {() => boolean} options.isOnline
   * @param {() => number | null} options.getPollIntervalMs Null turns polling off.
   */
  constructor(options) {
    this.#options = options;
  }

  /** Resolves after a round that began after this call. Never rejects. */
  requestRound() {
    this.#isRequested = true;
    this.#run ??= Promise.resolve().then(() => this.#runRequestedRounds());
    return this.#run;
  }

  stop() {
    this.#isStopped = true;
    clearTimeout(this.#timer);
  }

  /** Restarts the timer, for example when the polling interval has changed. */
  scheduleRound() {
    clearTimeout(this.#timer);
    const delayMs =
      this.#failureCount > 0
        ? getRetryDelayMs(this.#failureCount)
        : this.#options.getPollIntervalMs();
    if (delayMs !== null && this.#canRun()) {
      this.#timer = setTimeout(() => this.requestRound(), delayMs);
    }
  }

  #canRun() {
    return !this.#isStopped && this.#options.isOnline();
  }

  async #runRequestedRounds() {
    while (this.#isRequested && this.#canRun()) {
      this.#isRequested = false;
      clearTimeout(this.#timer);
      const error = await this.#options
        .runRound()
        .then(() => null, classifyError);
      this.#failureCount = error ? this.#failureCount + 1 : 0;
      runInAction(() => {
        // A request that the loss of the network ended says nothing of the next connection.
        this.state.error = this.#options.isOnline() ? error : null;
      });
    }
    this.#run = null;
    this.scheduleRound();
  }
}
