import {getBusinessDate} from '../../src/domain/dates';
import {normalizePhone} from '../../src/domain/phone';
import {calculatePricing} from '../../src/domain/schedule';
import {ENTITIES} from '../../src/services/sync/entities';
import {putAgreement, putPayment} from './ledgers';
import {checkSchema, Refusal} from './Refusal';

const REFERENCED_COLLECTIONS = {
  customerId: 'customers',
  productId: 'products',
  agreementId: 'agreements',
  paymentId: 'payments',
  assigneeId: 'users',
};

function checkItem(
  {database, firmId, user, login},
  {entity, op, payload, createdAt},
) {
  const name = entity[0].toUpperCase() + entity.slice(1);
  checkSchema(`${name}${op === 'update' ? 'Update' : ''}Payload`, payload);
  if (payload.phone && !normalizePhone(payload.phone)) {
    throw new Refusal(400, 'validation_failed', {field: 'phone'});
  }
  const needsAdmin =
    entity === 'product' || (entity === 'task' && op === 'create');
  if (needsAdmin && user.role !== 'admin') {
    throw new Refusal(403, 'forbidden');
  }
  if (createdAt > login.deactivatedAt) {
    throw new Refusal(403, 'recorded_after_deactivation');
  }
  for (const field of ENTITIES[entity].referenceFields.filter(
    key => payload[key],
  )) {
    database.getRecord(
      firmId,
      REFERENCED_COLLECTIONS[field],
      payload[field],
      field,
    );
  }
}

function createRecord(request, {entity, recordId, payload}) {
  const {database, firmId, user} = request;
  const {collectionName, authorField} = ENTITIES[entity];
  const record = {
    ...(entity === 'product' && {defaultMarkupBasisPoints: 0, archived: false}),
    ...(entity === 'task' && {status: 'open'}),
    ...(authorField && {[authorField]: user.id}),
    ...payload,
    id: recordId,
  };
  if (entity === 'payment') {
    putPayment(request, record);
  } else if (entity === 'agreement') {
    putAgreement(request, {
      collectorId: user.id,
      depositMethod: 'cash',
      productName: database.getRecord(firmId, 'products', record.productId)
        .name,
      saleDate: getBusinessDate(record.createdAt),
      totalPayablePesewas: calculatePricing(record).totalPayablePesewas,
      ...record,
    });
  } else {
    database.putRecord(firmId, collectionName, record);
  }
}

function updateRecord(
  {database, firmId},
  {entity, recordId, payload, createdAt},
) {
  const {collectionName} = ENTITIES[entity];
  const fields = Object.entries({
    ...database.getRecord(firmId, collectionName, recordId, 'recordId'),
    ...payload,
    ...(payload.status === 'done' && {doneAt: createdAt}),
  });
  const record = Object.fromEntries(fields.filter(([, value]) => value !== ''));
  database.putRecord(firmId, collectionName, record);
}

/** Applies one outbox item, or throws a Refusal. A repeat changes nothing. */
export function applyItem(request, item) {
  const {database, firmId} = request;
  if (database.findRecord(firmId, 'receipts', item.id)) {
    return;
  }
  checkItem(request, item);
  const {collectionName} = ENTITIES[item.entity];
  if (item.op === 'update') {
    updateRecord(request, item);
  } else if (!database.findRecord(firmId, collectionName, item.recordId)) {
    createRecord(request, item);
  }
  database.putRecord(firmId, 'receipts', {id: item.id});
}
