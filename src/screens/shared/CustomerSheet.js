import {Avatar, EmptyState, icons, SelectionSheet} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {formatPhone} from '../../domain/phone';
import {useStores} from '../../hooks/useStores';

function describeCustomer({fullName, phone}) {
  return {
    title: fullName,
    subtitle: formatPhone(phone),
    leading: <Avatar name={fullName} />,
  };
}

export function CustomerSheet(sheetProps) {
  const {customers} = useStores();

  return (
    <SelectionSheet
      title={commonStrings.chooseCustomer}
      searchPlaceholder={commonStrings.customerSearchPlaceholder}
      findItems={query => customers.search(query)}
      describeItem={describeCustomer}
      emptyState={
        <EmptyState icon={icons.customers} title={commonStrings.noCustomers} />
      }
      {...sheetProps}
    />
  );
}
