import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {Notice} from '../../components';
import {customerFormStrings} from '../../constants/strings/customers';
import {useStores} from '../../hooks/useStores';

/** Offers the customer who already has the value typed in the field name. It does not block saving. */
export const DuplicateNotice = observer(function DuplicateNotice({
  form,
  name,
  excludeId,
  actionLabel,
  onSelect,
}) {
  const {customers} = useStores();
  const text = useWatch({control: form.control, name});
  const [duplicate] = customers.findDuplicates({[name]: text, excludeId});

  if (!duplicate) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={customerFormStrings.duplicates[name](duplicate.fullName)}
      actionLabel={actionLabel}
      onAction={() => onSelect(duplicate)}
    />
  );
});
