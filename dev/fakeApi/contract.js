import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {parse} from 'yaml';

const OPENAPI_PATH = join(__dirname, '../../server/api/openapi.yaml');

const {paths, components} = parse(readFileSync(OPENAPI_PATH, 'utf8'));
const ajv = addFormats(new Ajv({strict: false})).addSchema({components}, 'api');

function getJsonReference(body) {
  return body?.content?.['application/json']?.schema.$ref;
}

const OPERATIONS = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => {
    const [status] = Object.keys(operation.responses);
    return {
      route: `${method.toUpperCase()} ${path}`,
      access: operation['x-access'],
      status: Number(status),
      requestSchema: getJsonReference(operation.requestBody)?.split('/').pop(),
      responseSchema: getJsonReference(operation.responses[status])
        ?.split('/')
        .pop(),
    };
  }),
);

/** Finds the operation of the OpenAPI file that serves a request, with its path parameters. */
export function findOperation(method, path) {
  for (const operation of OPERATIONS) {
    const pattern = operation.route.replace(/{(\w+)}/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${pattern}$`).exec(`${method} ${path}`);
    if (match) {
      return {...operation, params: {...match.groups}};
    }
  }
  throw new Error(`${method} ${path} is not in openapi.yaml`);
}

/** @returns {{message: string, field?: string} | null} */
export function findSchemaViolation(schemaName, value) {
  const validate = ajv.getSchema(`api#/components/schemas/${schemaName}`);
  if (validate(value)) {
    return null;
  }
  const [{instancePath, params}] = validate.errors;
  return {
    message: ajv.errorsText(validate.errors, {dataVar: schemaName}),
    field: params.missingProperty ?? instancePath.slice(1),
  };
}
