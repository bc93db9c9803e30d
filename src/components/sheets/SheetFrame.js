import {useEffect} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {IconButton} from '../controls/IconButton';
import {icons} from '../icons';
import {Row} from '../layout/Row';
import {Text} from '../Text';

const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 200;

// withTiming follows the system's reduced motion setting.
function SlidingPanel({style, children}) {
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  useEffect(() => {
    offset.set(withTiming(0, {duration: SLIDE_DURATION_MS}));
  }, [offset]);

  return <Animated.View style={[style, slideStyle]}>{children}</Animated.View>;
}

export function SheetFrame({isOpen, onClose, title, isFullHeight, children}) {
  const insets = useSafeAreaInsets();

  if (!isOpen) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          tw`flex-1 justify-end bg-scrim`,
          {paddingTop: insets.top + 48},
        ]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={tw`absolute inset-0`}
        />
        <SlidingPanel
          style={tw.style(
            'rounded-t-sheet bg-page',
            isFullHeight ? 'flex-1' : 'shrink',
          )}>
          <Row gap={1} style={tw`pl-4 pr-1 pt-2`}>
            <Text variant="figure" role="heading" style={tw`flex-1 py-2`}>
              {title}
            </Text>
            <IconButton
              icon={icons.close}
              label={commonStrings.close}
              onPress={onClose}
              style={tw`self-start`}
            />
          </Row>
          {children}
          <View style={{height: insets.bottom}} />
        </SlidingPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}
