import {setTimeout as sleep} from 'node:timers/promises';
import {AxiosError, getAdapter} from 'axios';

const FAULT_WEIGHTS = {
  none: 70,
  droppedRequest: 5,
  droppedResponse: 7,
  duplicatedRequest: 5,
  lateRequest: 4,
  delayedResponse: 5,
  errorStatus: 3,
  gatewayErrorAfterCommit: 1,
};

const httpAdapter = getAdapter('http');

// A request that has left the phone arrives even when the app has stopped.
function sendRequest(config) {
  return httpAdapter({...config, proxy: false, signal: undefined});
}

function createTimeoutError(config) {
  return new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
}

function createStatusError(config, status) {
  const response = {status, config, headers: {}, data: ''};
  return new AxiosError(`status ${status}`, undefined, config, null, response);
}

/** Creates an axios adapter that reaches the real server over an unreliable network. */
export function createFaultyAdapter(journal, random) {
  function sendLate(config, maximumDelayMs) {
    const delay = sleep(random.nextInteger(0, maximumDelayMs));
    const request = delay.then(() => sendRequest(config));
    journal.lateRequests.push(request.catch(() => {}));
  }

  return async config => {
    switch (journal.drawFault(random, FAULT_WEIGHTS)) {
      case 'droppedRequest':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      case 'droppedResponse':
        await sendRequest(config).catch(() => {});
        throw createTimeoutError(config);
      case 'duplicatedRequest':
        sendLate(config, 2);
        return sendRequest(config);
      case 'lateRequest':
        sendLate(config, 1500);
        throw createTimeoutError(config);
      case 'delayedResponse':
        return sendRequest(config).finally(() =>
          sleep(random.nextInteger(20, 400)),
        );
      case 'errorStatus':
        throw createStatusError(
          config,
          random.pickItem([400, 408, 413, 429, 500, 503]),
        );
      case 'gatewayErrorAfterCommit':
        await sendRequest(config).catch(() => {});
        throw createStatusError(config, 502);
      default:
        return sendRequest(config);
    }
  };
}
