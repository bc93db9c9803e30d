import {useController} from 'react-hook-form';
import {Pressable, View} from 'react-native';
import {tw} from '../../constants/theme';
import {Text} from '../Text';

/** The whole row is the control, since a native switch is under 48 dp high. */
export function SwitchField({form, name, label, hint, style}) {
  const {field} = useController({control: form.control, name});
  const isOn = Boolean(field.value);

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => field.onChange(!isOn)}
      style={[tw`flex-row items-center gap-3 min-h-12`, style]}>
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="rowTitle">{label}</Text>
        {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
      </View>
      <View
        style={tw.style(
          'w-12 p-0.5 rounded-full',
          isOn ? 'items-end bg-primary' : 'bg-placeholder',
        )}>
        <View style={tw`size-6 rounded-full bg-white`} />
      </View>
    </Pressable>
  );
}
