import {Columns} from '../../components';
import {periodStrings as strings} from '../../constants/strings/office';
import {useStores} from '../../hooks/useStores';
import {DateField} from './DateField';

export function DateRangeFields({form}) {
  const {clock} = useStores();

  return (
    <Columns>
      {['from', 'to'].map(name => (
        <DateField
          key={name}
          form={form}
          name={name}
          label={strings[name]}
          maximumDate={clock.today}
        />
      ))}
    </Columns>
  );
}
