import {setTimeout as sleep} from 'node:timers/promises';
import {runFieldAction} from './fieldActions';
import {checkLedgers, checkPhone, checkReceipts} from './invariants';
import {Journal} from './Journal';
import {Office} from './Office';
import {runOfficeAction} from './officeActions';
import {Phone} from './Phone';
import {Random} from './Random';

const WORKER_NAMES = [
  'Kofi Mensah',
  'Kwame Manu',
  'Abena Sarpong',
  'Yaw Darko',
];
const MAX_SETTLE_ROUND_COUNT = 30;

/** One seed's run: a firm works under faults, its server is restored from a backup, and the invariants are checked. */
export class Scenario {
  journal = new Journal();
  phones = [];

  constructor(server, seed) {
    this.server = server;
    this.office = new Office(server.url);
    this.random = new Random(seed);
  }

  async run(paymentCount) {
    const {server, journal} = this;
    await this.#createPhones();
    await this.#workUntil(paymentCount * 0.6);

    // A sign-out deletes the records that a phone would send to a restored server.
    journal.areSignOutsEnabled = false;
    await this.#reactivateWorkers();
    await server.createBackup();
    await this.#workUntil(paymentCount * 0.8);
    await server.restoreBackup();
    journal.countFault('serverRestored');
    await this.#workUntil(paymentCount);

    await this.#settle();
    return this.#checkInvariants();
  }

  stop() {
    this.phones.forEach(phone => phone.process?.kill());
  }

  async #createPhones() {
    const {office, journal} = this;
    await office.createFirm(WORKER_NAMES);
    // The first worker has two phones.
    this.phones = [...office.users, office.users[1]].map((user, index) => {
      const name = `phone ${index}`;
      const random = this.random.fork(name);
      return new Phone({name, user, journal, random, apiUrl: this.server.url});
    });
  }

  async #workUntil(paymentCount) {
    const repeatAction = async (runAction, random, maximumPauseMs) => {
      while (this.journal.receipts.length < paymentCount) {
        await runAction();
        await sleep(random.nextInteger(1, maximumPauseMs));
      }
    };
    this.journal.areFaultsEnabled = true;
    await Promise.all([
      ...this.phones.map(phone =>
        repeatAction(() => runFieldAction(phone), phone.random, 100),
      ),
      repeatAction(() => runOfficeAction(this), this.random, 300),
    ]);
  }

  /** Ends when every phone holds a token that the server accepts, so that no sign-out is still to come. */
  async #reactivateWorkers() {
    this.journal.areFaultsEnabled = false;
    await this.server.kill();
    await this.server.start();
    for (const {id} of this.office.users) {
      await this.office.setStatus(id, 'active');
    }
    await this.#syncUntilStable();
  }

  /** Without faults, syncs everything. Users then discard what the server still refuses. */
  async #settle() {
    const {journal, phones} = this;
    journal.areFaultsEnabled = false;
    phones.forEach(phone => (phone.clockOffsetMs = 0));
    await Promise.all(journal.lateRequests);
    await this.#syncUntilStable();
    for (const {root} of phones) {
      let item;
      while (
        (item = root.outbox.items.find(other => root.outbox.canDiscard(other)))
      ) {
        journal.discardedIds.add(item.recordId);
        await root.outbox.discard(item.id);
      }
    }
  }

  async #syncUntilStable() {
    const describePhone = ({isSignedIn, root}) =>
      isSignedIn && root.sync.status === 'idle'
        ? root.session.account.database.state.progress.cursor +
          root.outbox.unsentCount
        : null;
    let previousStates = [];
    for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round++) {
      for (const phone of this.phones) {
        phone.services.network.setOnline(true);
        await phone.openApp();
        await phone.runAction(() => phone.root.sync?.syncNow());
      }
      const states = this.phones.map(describePhone);
      if (
        states.every((state, index) => state && state === previousStates[index])
      ) {
        return;
      }
      previousStates = states;
    }
    const statuses = this.phones.map(
      ({root}) => root.sync?.error?.message ?? root.sync?.status,
    );
    throw new Error(
      `sync did not settle in ${MAX_SETTLE_ROUND_COUNT} rounds: ${statuses}`,
    );
  }

  async #checkInvariants() {
    const {office, journal} = this;
    const snapshot = await office.readSnapshot(office.users[0]);
    const {counts, violations} = await checkReceipts(this, snapshot);
    violations.push(
      ...journal.violations,
      ...checkLedgers(snapshot),
      ...this.server.listInternalErrors(),
    );
    for (const phone of this.phones) {
      // After an offline restart the stores show only what was written to storage.
      phone.services.network.setOnline(false);
      await phone.restartApp();
      violations.push(
        ...(await checkPhone(phone, await office.readSnapshot(phone.user))),
      );
    }
    return {counts: {payments: journal.receipts.length, ...counts}, violations};
  }
}
