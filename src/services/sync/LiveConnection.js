import {getRetryDelayMs} from './backoff';

/** Holds the /live socket open while enabled, and reconnects with backoff. */
export class LiveConnection {
  #options;
  #socket = null;
  #timer = null;
  #isEnabled = false;
  #failureCount = 0;

  /**
   * @param {object} options
   * @param {{apiUrl: string, openSocket: (url: string, token: string) => WebSocket}} options.services
   * @param {{token: string}} options.credentials
   * @param {(isLive: boolean) => void} options.onStatus
   * @param {() => void} options.onNotification
   */
  constructor(options) {
    this.#options = options;
  }

  setEnabled(isEnabled) {
    if (isEnabled === this.#isEnabled) {
      return;
    }
    this.#isEnabled = isEnabled;
    this.#failureCount = 0;
    if (isEnabled) {
      this.#connect();
    } else {
      this.#disconnect();
    }
  }

  #connect() {
    const {services, credentials, onStatus, onNotification} = this.#options;
    const url = `${services.apiUrl.replace(/^http/, 'ws')}/live`;
    const socket = services.openSocket(url, credentials.token);
    this.#socket = socket;
    const addListener = (type, listener) =>
      socket.addEventListener(type, () => {
        if (socket === this.#socket) {
          listener();
        }
      });
    addListener('open', () => {
      this.#failureCount = 0;
      onStatus(true);
      // No notification was sent for changes made while the socket was closed.
      onNotification();
    });
    addListener('message', onNotification);
    addListener('error', () => this.#reconnect());
    addListener('close', () => this.#reconnect());
  }

  #reconnect() {
    this.#disconnect();
    this.#failureCount += 1;
    const delayMs = getRetryDelayMs(this.#failureCount);
    this.#timer = setTimeout(() => this.#connect(), delayMs);
  }

  #disconnect() {
    clearTimeout(this.#timer);
    const socket = this.#socket;
    this.#socket = null;
    socket?.close();
    this.#options.onStatus(false);
  }
}
