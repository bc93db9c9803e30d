import {Credentials} from '../api/Credentials';
import {EncryptedStore} from '../storage/EncryptedStore';
import {LocalDatabase} from '../storage/LocalDatabase';
import {runStorageOperation} from '../storage/storageErrors';
import {eraseCachedData} from './eraseCachedData';

const STORE_NAME = 'kakra-device';

/** @typedef {{credentials: Credentials, database: LocalDatabase}} Connection */

/**
 * The sign-in state on the phone. A sign-out is recorded before anything is
 * deleted, so that an interrupted one is completed at the next start.
 */
export class SavedSession {
  #services;
  #store = null;
  /** @type {{userId: string, endReason?: string} | null} */
  #session = null;

  constructor(services) {
    this.#services = services;
  }

  /** @returns {Promise<{hasSeenIntro: boolean, signOutReason?: string | null, connection: Connection | null}>} */
  load() {
    return runStorageOperation(async () => {
      this.#store = await EncryptedStore.open(this.#services, STORE_NAME);
      const {
        session = null,
        hasSeenIntro = false,
        signOutReason = null,
      } = await this.#store.readValues([
        'session',
        'hasSeenIntro',
        'signOutReason',
      ]);
      this.#session = session;
      const connection =
        session && !session.endReason
          ? await this.#openConnection(session.userId)
          : null;
      if (connection?.credentials.token && connection.database.state.user) {
        return {hasSeenIntro, connection};
      }
      await this.#completeSignOut();
      return {hasSeenIntro, signOutReason, connection: null};
    });
  }

  markIntroSeen() {
    return this.#store.writeValues({hasSeenIntro: true});
  }

  /** @type {(session: import('../api/schema').components['schemas']['Session']) => Promise<Connection>} */
  begin({token, user, firm}) {
    return runStorageOperation(async () => {
      await this.#completeSignOut();
      const connection = await this.#openConnection(user.id);
      await connection.database.commit(() => ({user, firm}));
      await connection.credentials.saveToken(token);
      const session = {userId: user.id};
      await this.#store.writeValues({
        session,
        hasSeenIntro: true,
        signOutReason: null,
      });
      this.#session = session;
      return connection;
    });
  }

  /** @param {string | null} signOutReason Null when the user asked to sign out. */
  async end(signOutReason) {
    const endReason = signOutReason ?? 'user_request';
    this.#session = {...this.#session, endReason};
    try {
      await this.#store.writeValues({session: this.#session, signOutReason});
    } finally {
      // Deleting works on a full phone, where the write above fails.
      await this.#completeSignOut();
    }
  }

  async #openConnection(userId) {
    const credentials = new Credentials(this.#services.keychain, userId);
    const [database] = await Promise.all([
      LocalDatabase.open(this.#services, userId),
      credentials.loadToken(),
    ]);
    await database.loadRecords();
    return {credentials, database};
  }

  async #completeSignOut() {
    if (!this.#session) {
      return;
    }
    const {userId, endReason = 'session_expired'} = this.#session;
    await new Credentials(this.#services.keychain, userId).deleteToken();
    // After an expired token the same user signs in again, and needs no new download.
    if (endReason !== 'session_expired') {
      await eraseCachedData(this.#services, userId, {
        shouldKeepUnsentPhotos: endReason === 'user_request',
      });
    }
    await this.#store.removeValues(['session']);
    this.#session = null;
  }
}
