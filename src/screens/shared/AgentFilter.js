import {observer} from 'mobx-react-lite';
import {DropdownChip} from '../../components';
import {officeStrings as strings} from '../../constants/strings/office';
import {useStores} from '../../hooks/useStores';

/** value is a user's id, or undefined for everyone. */
export const AgentFilter = observer(function AgentFilter({value, onChange}) {
  const {users} = useStores();
  const options = [
    {value: undefined, label: strings.allAgents},
    ...users.all.map(user => ({value: user.id, label: user.name})),
  ];

  return (
    <DropdownChip
      label={strings.agent}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
});
