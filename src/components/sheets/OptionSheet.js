import {Pressable} from 'react-native';
import {tw} from '../../constants/theme';
import {Checkbox} from '../controls/Checkbox';
import {Card} from '../layout/Card';
import {Text} from '../Text';
import {Sheet} from './Sheet';

export function OptionSheet({
  options,
  value,
  onChange,
  onClose,
  ...sheetProps
}) {
  function selectOption(option) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet {...sheetProps} onClose={onClose}>
      <Card isList>
        {options.map(option => (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={({pressed}) =>
              tw.style(
                'flex-row items-center gap-3 min-h-13 px-4 py-2',
                pressed && 'bg-divider',
              )
            }>
            <Text variant="rowTitle" style={tw`flex-1`}>
              {option.label}
            </Text>
            <Checkbox isChecked={option.value === value} />
          </Pressable>
        ))}
      </Card>
    </Sheet>
  );
}
