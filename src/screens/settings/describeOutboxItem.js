import {routes} from '../../constants/routes';
import {settingsStrings as strings} from '../../constants/strings/settings';
import {formatMoney} from '../../domain/money';
import {formatMoment} from '../../domain/relativeTimes';
import {getErrorMessage} from '../../hooks/getErrorMessage';
import {isDiscardedByAdmin} from '../../services/sync/outboxItems';

const titles = strings.itemTitles;

const correctionRoutes = {
  customer: routes.CustomerForm,
  agreement: routes.NewSale,
  payment: routes.LogPayment,
  interaction: routes.InteractionForm,
  product: routes.ProductForm,
  task: routes.TaskForm,
};

// Editing the record cannot resolve any other rejection.
const CORRECTABLE_CODES = [
  'validation_failed',
  'instalment_too_small',
  'not_found',
];

function describeRecord(
  {entity, op, recordId, payload},
  {agreements, customers, products, tasks},
) {
  const isNew = op === 'create';
  const getCustomerName = customerId => customers.getById(customerId)?.fullName;

  switch (entity) {
    case 'payment':
      return {
        title: titles.payment(formatMoney(payload.amountPesewas)),
        name: getCustomerName(
          agreements.getById(payload.agreementId)?.customerId,
        ),
      };
    case 'agreement':
      return {
        title: titles.agreement(payload.productName),
        name: getCustomerName(payload.customerId),
      };
    case 'interaction':
      return {
        title: titles.interaction,
        name: getCustomerName(payload.customerId),
      };
    case 'customer':
      return {title: titles.customer(isNew), name: getCustomerName(recordId)};
    case 'product':
      return {
        title: titles.product(isNew),
        name: products.getById(recordId)?.name,
      };
    case 'task':
      return {title: titles.task(isNew), name: tasks.getById(recordId)?.title};
    case 'handover':
      return {title: titles.handover(formatMoney(payload.declaredPesewas))};
    default:
      return {title: titles.voidRequest};
  }
}

function getReason(item) {
  const {status, attempts, lastError} = item;
  if (status === 'failed') {
    return strings.failedReason(attempts);
  }
  if (status === 'waiting') {
    return strings.waitingReason;
  }
  if (isDiscardedByAdmin(item)) {
    return strings.resolvedReason;
  }
  const fieldName = strings.fieldNames[lastError.field];
  return fieldName
    ? strings.fieldRefused(fieldName)
    : getErrorMessage(lastError);
}

function getCorrectionRoute({entity, status, lastError}, {session}) {
  const isCorrectable =
    status === 'rejected' && CORRECTABLE_CODES.includes(lastError.code);
  const hasForm = session.isAdmin || !['product', 'task'].includes(entity);
  return isCorrectable && hasForm ? correctionRoutes[entity] : undefined;
}

/** Describes an unsent outbox item in the user's words, with the form that can correct it. */
export function describeOutboxItem(item, root) {
  const {title, name} = describeRecord(item, root);

  return {
    title,
    subtitle: [name, formatMoment(item.createdAt, root.clock.today)]
      .filter(Boolean)
      .join(' · '),
    reason: getReason(item),
    isResolved: isDiscardedByAdmin(item),
    correctionRoute: getCorrectionRoute(item, root),
  };
}
