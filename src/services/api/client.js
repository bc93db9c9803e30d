import {create as createAxios} from 'axios';
import {classifyError} from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

/** @typedef {import('axios').AxiosInstance} Client */

const SIGN_OUT_REASONS = {
  unauthenticated: 'session_expired',
  session_revoked: 'session_revoked',
  user_deactivated: 'deactivated',
};

function createBaseClient({apiUrl, httpAdapter}, signal) {
  return createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: {Accept: '*/*'},
    signal,
  });
}

/** @type {(services: object) => Client} For the routes that need no token. */
export function createPublicClient(services) {
  const client = createBaseClient(services);
  client.interceptors.response.use(null, error => {
    throw classifyError(error);
  });
  return client;
}

/**
 * Creates one user's client.
 * @param {object} options
 * @param {object} options.services
 * @param {import('./Credentials').Credentials} options.credentials
 * @param {AbortSignal} options.signal Discards every request and response once aborted.
 * @param {(signOutReason: string) => void} options.onAccessDenied
 * @returns {Client}
 */
export function createUserClient({
  services,
  credentials,
  signal,
  onAccessDenied,
}) {
  const client = createBaseClient(services, signal);
  const getAuthorization = () => `Bearer ${credentials.token}`;
  const hasCurrentToken = config =>
    config.headers.get('Authorization') === getAuthorization();

  client.interceptors.request.use(config => {
    config.headers.set('Authorization', getAuthorization());
    return config;
  });
  client.interceptors.response.use(
    response => {
      const renewedToken = response.headers['x-renewed-token'];
      if (renewedToken && hasCurrentToken(response.config)) {
        credentials.renewToken(renewedToken);
      }
      return response;
    },
    axiosError => {
      const error = classifyError(axiosError);
      const signOutReason = SIGN_OUT_REASONS[error.code];
      if (signOutReason) {
        // A password change revokes the token of this phone's other requests too.
        credentials.waitForReplacement().then(() => {
          if (!signal.aborted && hasCurrentToken(axiosError.config)) {
            onAccessDenied(signOutReason);
          }
        });
      }
      throw error;
    },
  );
  return client;
}
