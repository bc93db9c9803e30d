import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {shadows, tw} from '../../constants/theme';
import {ScalePressable} from '../controls/ScalePressable';
import {Divider} from './Divider';

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider style={tw`mx-4`} />}
      {child}
    </Fragment>
  ));
}

export function Card({isList, onPress, accessibilityLabel, style, children}) {
  const Container = onPress ? ScalePressable : View;

  return (
    <Container
      onPress={onPress}
      aria-label={accessibilityLabel}
      style={[
        tw`bg-card rounded-card border border-outline`,
        isList ? tw`overflow-hidden` : tw`p-4 gap-3`,
        shadows.card,
        style,
      ]}>
      {isList ? insertDividers(children) : children}
    </Container>
  );
}
