import {IconButton, icons} from '../../components';
import {customerStrings} from '../../constants/strings/customers';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useServices} from '../../hooks/useServices';

export function CallButton({customer}) {
  const {links} = useServices();
  const runAction = useActionRunner();

  return (
    <IconButton
      icon={icons.call}
      label={customerStrings.call(customer.fullName)}
      variant="tinted"
      isRound
      onPress={() => runAction(() => links.openDialer(customer.phone))}
    />
  );
}
