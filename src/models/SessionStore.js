import {
  computed,
  makeObservable,
  observable,
  observableRef,
  runInAction,
} from 'mobx';
import * as authApi from '../services/api/auth';
import {createPublicClient} from '../services/api/client';
import {classifyError} from '../services/api/errors';
import {SavedSession} from '../services/sync/SavedSession';
import {Account} from './Account';

/** Who is signed in. Starting, stopping, signing in and signing out run one at a time. */
export class SessionStore {
  /** @type {'loading' | 'signedOut' | 'signedIn' | 'error'} */
  status = 'loading';
  error = null;
  /** @type {'deactivated' | 'session_revoked' | 'session_expired' | null} */
  signOutReason = null;
  hasSeenIntro = false;
  /** Outlives a sign-out, so that screens can read it while they unmount. */
  account = null;
  #services;
  #clock;
  #publicClient;
  #savedSession;
  #queue = Promise.resolve();

  constructor(services, clock) {
    this.#services = services;
    this.#clock = clock;
    this.#publicClient = createPublicClient(services);
    this.#savedSession = new SavedSession(services);
    makeObservable(this, {
      status: observable,
      error: observableRef,
      signOutReason: observable,
      hasSeenIntro: observable,
      account: observableRef,
      isAdmin: computed,
    });
  }

  get user() {
    return this.account?.database.state.user ?? null;
  }

  get firm() {
    return this.account?.database.state.firm ?? null;
  }

  get isAdmin() {
    return this.user?.role === 'admin';
  }

  restore() {
    return this.#enqueue(async () => {
      this.#setState({status: 'loading', error: null});
      try {
        await this.account?.stop();
        const {hasSeenIntro, signOutReason, connection} =
          await this.#savedSession.load();
        this.#setState({hasSeenIntro});
        if (connection) {
          this.#startAccount(connection);
        } else {
          this.#setState({status: 'signedOut', signOutReason});
        }
      } catch (error) {
        this.#setState({status: 'error', error: classifyError(error)});
      }
    });
  }

  /** Stops all activity and leaves the user signed in for the next start. */
  suspend() {
    this.account?.stop();
    return this.#enqueue(() => this.account?.stop());
  }

  /** A failed save only shows the introduction once more. */
  markIntroSeen() {
    this.#setState({hasSeenIntro: true});
    return this.#enqueue(() => this.#savedSession.markIntroSeen()).catch(
      () => {},
    );
  }

  signIn(request) {
    return this.#beginSession(authApi.logIn, request);
  }

  signUp(request) {
    return this.#beginSession(authApi.signUp, request);
  }

  acceptInvite(request) {
    return this.#beginSession(authApi.acceptInvite, request);
  }

  requestReset(email) {
    return authApi.requestReset(this.#publicClient, email);
  }

  confirmReset(request) {
    return this.#beginSession(authApi.confirmReset, request);
  }

  changePassword(request) {
    const {client, credentials} = this.account;
    return credentials.replaceToken(authApi.changePassword(client, request));
  }

  async updateProfile(request) {
    const {client, database} = this.account;
    const user = await authApi.updateProfile(client, request);
    await database.commit(() => ({user, changes: {users: [user]}}));
  }

  signOut() {
    return this.#endSession(this.account, null);
  }

  async #beginSession(requestSession, request) {
    const session = await requestSession(this.#publicClient, request);
    await this.#enqueue(async () => {
      await this.account?.stop();
      this.#startAccount(await this.#savedSession.begin(session));
    });
  }

  #startAccount(connection) {
    const account = new Account({
      ...connection,
      services: this.#services,
      clock: this.#clock,
      session: this,
      onSignOut: reason => this.#endSession(account, reason),
    });
    account.start();
    this.#setState({
      account,
      status: 'signedIn',
      signOutReason: null,
      hasSeenIntro: true,
    });
  }

  /** Never rejects: what could not be deleted now is deleted at the next start or sign-in. */
  async #endSession(account, reason) {
    if (account !== this.account || this.status !== 'signedIn') {
      return;
    }
    const stopped = account.stop();
    this.#setState({status: 'signedOut', signOutReason: reason});
    await this.#enqueue(async () => {
      await stopped;
      await this.#savedSession.end(reason);
    }).catch(() => {});
    account.database.clearMemory();
  }

  #enqueue(task) {
    const result = this.#queue.then(task);
    this.#queue = result.catch(() => {});
    return result;
  }

  #setState(values) {
    runInAction(() => Object.assign(this, values));
  }
}
