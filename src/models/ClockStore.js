import {action, makeObservable, observable} from 'mobx';
import {DAY_MS, getBusinessDate} from '../domain/dates';

// The phone's clock can be changed, so the date is also checked between midnights.
const MAX_CHECK_INTERVAL_MS = 60_000;

export class ClockStore {
  today;
  #services;
  #timer = null;
  #unsubscribe = null;

  constructor(services) {
    this.#services = services;
    this.today = getBusinessDate(services.getCurrentTime());
    makeObservable(this, {today: observable, refreshDate: action});
  }

  getTimestamp() {
    return new Date(this.#services.getCurrentTime()).toISOString();
  }

  start() {
    this.stop();
    this.#unsubscribe = this.#services.lifecycle.subscribe(() =>
      this.refreshDate(),
    );
    this.refreshDate();
  }

  stop() {
    this.#unsubscribe?.();
    this.#unsubscribe = null;
    clearTimeout(this.#timer);
  }

  refreshDate() {
    const time = this.#services.getCurrentTime();
    this.today = getBusinessDate(time);
    const untilMidnightMs = DAY_MS - (time % DAY_MS);
    clearTimeout(this.#timer);
    this.#timer = setTimeout(
      () => this.refreshDate(),
      Math.min(untilMidnightMs, MAX_CHECK_INTERVAL_MS),
    );
  }
}
