import {computed} from 'mobx';
import {useEffect, useMemo} from 'react';
import {buildCollectList} from '../../domain/collect';
import {getBusinessDate} from '../../domain/dates';
import {useStores} from '../../hooks/useStores';

// History is needed only where a payment may have kept a promise.
function listCustomerIdsPaidSince(promises, agreements) {
  const customerIds = promises
    .filter(({customerId, createdAt}) =>
      agreements
        .listByCustomer(customerId)
        .some(
          ({lastPaymentDate}) => lastPaymentDate >= getBusinessDate(createdAt),
        ),
    )
    .map(promise => promise.customerId);
  return [...new Set(customerIds)];
}

function deriveCollectList({
  session,
  agreements,
  interactions,
  payments,
  clock: {today},
}) {
  const ownAgreements = agreements.listByCollector(session.user?.id);
  const ownCustomerIds = new Set(ownAgreements.map(item => item.customerId));
  const isOwn = interaction => ownCustomerIds.has(interaction.customerId);
  const promises = interactions.recentPromises.filter(
    promise => promise.promiseDate >= today && isOwn(promise),
  );
  const historyCustomerIds = listCustomerIdsPaidSince(promises, agreements);
  const list = buildCollectList({
    agreements: ownAgreements,
    interactions: [
      ...promises,
      ...interactions.today.filter(item => item.outcome && isOwn(item)),
    ],
    payments: historyCustomerIds.flatMap(id => payments.listByCustomer(id)),
    today,
  });
  return {...list, historyCustomerIds};
}

/** The signed-in user's result of buildCollectList. The calling component must be an observer. */
export function useCollectList() {
  const root = useStores();
  const list = useMemo(
    () => computed(() => deriveCollectList(root)),
    [root],
  ).get();

  useEffect(() => {
    list.historyCustomerIds
      .filter(customerId => root.history.getStatus(customerId) === 'loading')
      .forEach(customerId => root.history.load(customerId));
  }, [root, list]);

  return list;
}
