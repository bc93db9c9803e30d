import {AxiosError} from 'axios';
import {createMemoryServices} from '../../../dev/memoryServices';
import {createUserClient} from './client';
import {Credentials} from './Credentials';

async function createClient(httpAdapter) {
  const services = createMemoryServices({httpAdapter});
  const credentials = new Credentials(services.keychain, 'user');
  await credentials.saveToken('first');
  const {signal} = new AbortController();
  const client = createUserClient({
    services,
    credentials,
    signal,
    onAccessDenied() {},
  });
  return {client, keychain: services.keychain};
}

test('stores a renewed token and sends it from then on', async () => {
  const {client, keychain} = await createClient(async config => ({
    config,
    status: 200,
    headers: {'x-renewed-token': 'second'},
    data: config.headers.get('Authorization'),
  }));
  await client.get('/sync');

  const {data: actual} = await client.get('/sync');

  expect(actual).toBe('Bearer second');
  expect(await keychain.getSecret('token.user')).toBe('second');
});

const ERROR_BODY = {code: 'not_found', message: 'no such id', field: 'id'};
const ERROR_BYTES = Uint8Array.from(Buffer.from(JSON.stringify(ERROR_BODY)));

test.each([
  ['no answer', 'ERR_NETWORK', undefined, {code: 'offline'}],
  ['a timeout', 'ECONNABORTED', undefined, {code: 'timeout'}],
  ['an error body', undefined, {status: 404, data: ERROR_BODY}, ERROR_BODY],
  [
    "a download's error body",
    undefined,
    {status: 404, data: ERROR_BYTES.buffer},
    ERROR_BODY,
  ],
  [
    "a proxy's page",
    undefined,
    {status: 502, data: '<html>'},
    {code: 'unavailable'},
  ],
])('classifies %s', async (_, code, response, expected) => {
  const {client} = await createClient(async config => {
    throw new AxiosError(
      'failed',
      code,
      config,
      null,
      response && {...response, headers: {}},
    );
  });

  await expect(client.get('/sync')).rejects.toMatchObject(expected);
});
