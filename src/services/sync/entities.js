/**
 * What the outbox knows of each entity, in dependency order.
 * - `collectionName`: its list in the API's changes and its stored collection.
 * - `referenceFields`: payload fields with the id of another synced record.
 * - `payloadFields`: the fields of a `create` payload.
 * - `authorField`: the record field with the id of the user who created it.
 */
export const ENTITIES = {
  product: {
    collectionName: 'products',
    referenceFields: [],
    payloadFields: [
      'name',
      'cashPricePesewas',
      'defaultMarkupBasisPoints',
      'archived',
    ],
  },
  customer: {
    collectionName: 'customers',
    authorField: 'createdBy',
    referenceFields: [],
    payloadFields: [
      'fullName',
      'phone',
      'addressText',
      'nationalId',
      'lat',
      'lng',
      'createdAt',
    ],
  },
  agreement: {
    collectionName: 'agreements',
    authorField: 'agentId',
    referenceFields: ['customerId', 'productId'],
    payloadFields: [
      'customerId',
      'productId',
      'productName',
      'cashPricePesewas',
      'depositPesewas',
      'depositMethod',
      'depositReceiptNo',
      'markupBasisPoints',
      'instalmentCount',
      'frequency',
      'firstDueDate',
      'serialNumber',
      'guarantorName',
      'guarantorPhone',
      'saleDate',
      'openingPaidPesewas',
      'createdAt',
    ],
  },
  payment: {
    collectionName: 'payments',
    authorField: 'agentId',
    referenceFields: ['agreementId'],
    payloadFields: [
      'agreementId',
      'amountPesewas',
      'method',
      'reference',
      'receiptNo',
      'lat',
      'lng',
      'recordedAt',
    ],
  },
  interaction: {
    collectionName: 'interactions',
    authorField: 'agentId',
    referenceFields: ['customerId', 'agreementId'],
    payloadFields: [
      'customerId',
      'agreementId',
      'kind',
      'text',
      'outcome',
      'promiseDate',
      'promisePesewas',
      'createdAt',
    ],
  },
  task: {
    collectionName: 'tasks',
    authorField: 'createdBy',
    referenceFields: ['assigneeId', 'customerId'],
    payloadFields: [
      'assigneeId',
      'title',
      'type',
      'dueDate',
      'customerId',
      'note',
      'status',
    ],
  },
  handover: {
    collectionName: 'handovers',
    authorField: 'agentId',
    referenceFields: [],
    payloadFields: ['declaredPesewas', 'note', 'createdAt'],
  },
  voidRequest: {
    collectionName: 'voidRequests',
    authorField: 'agentId',
    referenceFields: ['paymentId'],
    payloadFields: ['paymentId', 'reason', 'createdAt'],
  },
};

/** @type {(value: unknown) => boolean} */
function isBlank(value) {
  return value === undefined || value === null || value === '';
}

/**
 * Builds the payload of a `create` from a form's values or a stored record.
 * @type {(entity: keyof typeof ENTITIES, fields: object) => object}
 */
export function buildCreatePayload(entity, fields) {
  const payload = {};
  for (const name of ENTITIES[entity].payloadFields) {
    if (!isBlank(fields[name])) {
      payload[name] = fields[name];
    }
  }
  if (entity === 'interaction') {
    payload.text ??= '';
  }
  // The server dates a new sale itself; saleDate marks an existing agreement.
  if (entity === 'agreement' && payload.openingPaidPesewas === undefined) {
    delete payload.saleDate;
  }
  return payload;
}

/**
 * Builds the payload of an `update` from the fields that differ from record. An empty string clears a text.
 * @type {(record: object, fields: object) => object}
 */
export function buildUpdatePayload(record, fields) {
  const payload = {};
  for (const [name, value] of Object.entries(fields)) {
    if (!isBlank(value)) {
      if (value !== record[name]) {
        payload[name] = value;
      }
    } else if (typeof record[name] === 'string' && record[name] !== '') {
      payload[name] = '';
    }
  }
  return payload;
}
