import {AxiosError, AxiosHeaders} from 'axios';
import {accountRoutes, authenticate} from './accountRoutes';
import {findOperation, findSchemaViolation} from './contract';
import {FakeDatabase} from './FakeDatabase';
import {officeRoutes} from './officeRoutes';
import {checkSchema, Refusal} from './Refusal';
import {syncRoutes} from './syncRoutes';

const FAULT_CODES = {
  400: 'validation_failed',
  401: 'unauthenticated',
  403: 'forbidden',
  429: 'rate_limited',
  500: 'internal',
};

function copyJson(value) {
  return value === undefined ? '' : JSON.parse(JSON.stringify(value));
}

/**
 * The specification's routes in memory, as an axios adapter for tests. Requests
 * and responses are validated against the OpenAPI file.
 */
export class FakeApi {
  database = new FakeDatabase();
  /** Every request received, as `{route, params, query, body}`. */
  requests = [];
  pageSize = 1000;
  slowDelayMs = 2000;
  #routes = {...accountRoutes, ...syncRoutes, ...officeRoutes};
  #stubs = {};
  #getFault = () => null;
  #getCurrentTime;

  constructor({getCurrentTime = Date.now} = {}) {
    this.#getCurrentTime = getCurrentTime;
  }

  /**
   * @param {Fault | ((request: object) => Fault | Promise<Fault>)} fault Applies to every
   *   request until it is changed. A function chooses one for each request.
   * @typedef {'slow' | 'timeout' | 'offline' | 'lostResponse' | number | null} Fault A number is an HTTP status.
   */
  setFault(fault) {
    this.#getFault = typeof fault === 'function' ? fault : () => fault;
  }

  /**
   * Replaces or adds a route of the OpenAPI file, such as `GET /reviews`.
   * @param {(request: {params: object, query: object, body: any}) => any} handleRequest Returns the body, or throws a Refusal.
   */
  stubRoute(route, handleRequest) {
    this.#stubs[route] = handleRequest;
  }

  adapter = async config => {
    const operation = findOperation(config.method.toUpperCase(), config.url);
    const request = {
      route: operation.route,
      params: operation.params,
      query: copyJson(config.params ?? {}),
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);

    const fault = await this.#getFault(request);
    if (fault === 'slow') {
      await new Promise(resolve => setTimeout(resolve, this.slowDelayMs));
    } else if (fault === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response =
      fault === 'timeout'
        ? null
        : await this.#respond(operation, request, config, fault);
    if (fault === 'timeout' || fault === 'lostResponse') {
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    }
    if (response.status >= 400) {
      const message = `Request failed with status code ${response.status}`;
      throw new AxiosError(message, undefined, config, null, response);
    }
    return response;
  };

  async #respond(operation, request, config, fault) {
    const time = new Date(this.#getCurrentTime());
    const response = {
      config,
      headers: new AxiosHeaders({date: time.toUTCString()}),
    };
    try {
      if (typeof fault === 'number') {
        throw new Refusal(fault, FAULT_CODES[fault] ?? 'unavailable');
      }
      const data = await this.#handleRequest(operation, {
        ...request,
        ...this.#authorize(operation, config),
        database: this.database,
        pageSize: this.pageSize,
        timestamp: time.toISOString(),
      });
      return {...response, status: operation.status, data};
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      return {...response, status: error.status, data: error.body};
    }
  }

  #authorize({route, access}, config) {
    if (access === 'public') {
      return {};
    }
    const caller = authenticate(
      this.database,
      config.headers.get('Authorization'),
    );
    if (caller.user.status === 'deactivated' && route !== 'POST /outbox') {
      throw new Refusal(403, 'user_deactivated');
    }
    if (access === 'admin' && caller.user.role !== 'admin') {
      throw new Refusal(403, 'forbidden');
    }
    return caller;
  }

  #handleRequest({route, requestSchema, responseSchema}, request) {
    if (this.#stubs[route]) {
      return this.#stubs[route](request);
    }
    if (!this.#routes[route]) {
      throw new Refusal(404, 'not_found', {
        message: `${route} needs stubRoute`,
      });
    }
    // Outbox items are validated one at a time.
    if (requestSchema && route !== 'POST /outbox') {
      checkSchema(requestSchema, request.body);
    }
    const data = copyJson(this.#routes[route](request));
    const violation =
      responseSchema && findSchemaViolation(responseSchema, data);
    if (violation) {
      throw new Error(`${route} violates openapi.yaml: ${violation.message}`);
    }
    return data;
  }
}
