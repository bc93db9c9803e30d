import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {DropdownChip} from '../../components';
import {officeStrings as strings} from '../../constants/strings/office';
import {tw} from '../../constants/theme';
import {useStores} from '../../hooks/useStores';

/** value is a user's id, or undefined for everyone. */
export const AgentFilter = observer(function AgentFilter({value, onChange}) {
  const {users} = useStores();
  const options = [
    {value: undefined, label: strings.allAgents},
    ...users.all.map(user => ({value: user.id, label: user.name})),
  ];

  // Takes the row's remaining width, so that a long name does not shrink the chip beside it.
  return (
    <View style={tw`flex-1 flex-row`}>
      <DropdownChip
        label={strings.agent}
        options={options}
        value={value}
        onChange={onChange}
      />
    </View>
  );
});
