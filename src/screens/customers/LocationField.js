import {useState} from 'react';
import {useController} from 'react-hook-form';
import {icons, Notice, PressableField} from '../../components';
import {customerFormStrings} from '../../constants/strings/customers';
import {formatCoordinates} from '../../domain/location';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useServices} from '../../hooks/useServices';

const strings = customerFormStrings.location;

export function LocationField({form: {control}, savedPosition}) {
  const {location} = useServices();
  const runAction = useActionRunner();
  const {field} = useController({control, name: 'position'});
  const [status, setStatus] = useState(null);
  const coordinates = formatCoordinates(field.value ?? savedPosition);
  const isSearching = status === 'searching';

  async function capturePosition() {
    setStatus('searching');
    const result = await location.getPosition({shouldPrompt: true});
    setStatus(result.status);
    if (result.status === 'found') {
      field.onChange({lat: result.lat, lng: result.lng});
    }
  }

  return (
    <>
      <PressableField
        label={strings.label}
        icon={icons.location}
        value={isSearching ? '' : coordinates}
        placeholder={isSearching ? strings.searching : strings.capture}
        onPress={() => runAction(capturePosition)}
        onClear={field.value ? () => field.onChange(null) : undefined}
      />
      <Notice tone="warning" message={strings.notices[status]} />
    </>
  );
}
