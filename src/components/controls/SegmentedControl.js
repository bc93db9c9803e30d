import {Pressable, View} from 'react-native';
import {shadows, tw} from '../../constants/theme';
import {Text} from '../Text';

export function SegmentedControl({options, value, onChange, style}) {
  return (
    <View
      role="tablist"
      style={[tw`flex-row rounded-button bg-neutral-fill`, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({pressed}) =>
              tw.style('flex-1 min-h-12 p-1', pressed && 'opacity-70')
            }>
            <View
              style={[
                tw`flex-1 justify-center rounded-[9px]`,
                isSelected && [tw`bg-card`, shadows.raised],
              ]}>
              <Text
                variant="label"
                color={isSelected ? 'heading' : 'secondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
