import {Pressable} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

const DIMMED = {opacity: 0.8};
const SCALED = {opacity: 0.9, transform: [{scale: 0.98}]};

/** A button that shrinks while pressed, or only dims under reduced motion. */
export function ScalePressable({style, ...pressableProps}) {
  const pressedStyle = useReducedMotion() ? DIMMED : SCALED;

  return (
    <Pressable
      role="button"
      style={({pressed}) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}
