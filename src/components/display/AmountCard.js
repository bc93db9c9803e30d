import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors, shadows, tw} from '../../constants/theme';
import {Amount} from '../Amount';
import {ScalePressable} from '../controls/ScalePressable';
import {Text} from '../Text';

function GradientBackground() {
  const gradientId = useId();

  return (
    <View
      aria-hidden
      style={tw`absolute inset-0 rounded-sheet overflow-hidden`}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors['gradient-start']} />
            <Stop offset="1" stopColor={colors['gradient-end']} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function AmountCard({label, pesewas, tags = [], onPress, style}) {
  const Container = onPress ? ScalePressable : View;

  return (
    <Container
      onPress={onPress}
      style={[tw`p-[18px] rounded-sheet bg-primary`, shadows.brand, style]}>
      <GradientBackground />
      <Text variant="rowTitle" color="white" style={tw`text-[14px]`}>
        {label}
      </Text>
      <Amount pesewas={pesewas} size="main" color="white" />
      <View style={tw`flex-row flex-wrap gap-1.5 mt-2`}>
        {tags.filter(Boolean).map(tag => (
          <View key={tag} style={tw`px-2.5 py-1 rounded-lg bg-gradient-tag`}>
            <Text variant="caption" weight="semibold" color="white">
              {tag}
            </Text>
          </View>
        ))}
      </View>
    </Container>
  );
}
