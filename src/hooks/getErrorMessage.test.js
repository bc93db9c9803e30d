import {readFileSync} from 'node:fs';
import {parse} from 'yaml';
import {unknownErrorMessage} from '../constants/strings/errors';
import {getErrorMessage} from './getErrorMessage';

function listApiErrorCodes() {
  const contract = parse(readFileSync('server/api/openapi.yaml', 'utf8'));
  return contract.components.schemas.Error.description.match(
    /[a-z]+(_[a-z]+)+/g,
  );
}

test('has a message for every error code in the API contract', () => {
  const unmappedCodes = listApiErrorCodes().filter(
    code => getErrorMessage({code}) === unknownErrorMessage,
  );

  expect(unmappedCodes).toEqual([]);
});

test('never shows the technical message of an unknown error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    unknownErrorMessage,
  );
});
