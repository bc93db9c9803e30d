import {findSchemaViolation} from './contract';

/** An error answer of the fake API. */
export class Refusal extends Error {
  constructor(status, code, {message = code, field} = {}) {
    super(message);
    this.status = status;
    this.body = {code, message, field};
  }
}

export function checkSchema(schemaName, value) {
  const violation = findSchemaViolation(schemaName, value);
  if (violation) {
    throw new Refusal(400, 'validation_failed', violation);
  }
}
