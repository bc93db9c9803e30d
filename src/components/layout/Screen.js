import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {tw} from '../../constants/theme';
import {BackHeader, TitleHeader} from './ScreenHeader';
import {useRefreshControl} from './useRefreshControl';

export function Screen({
  title,
  eyebrow,
  onBack,
  headerRight,
  banner,
  footer,
  onRefresh,
  isScrollable = true,
  style,
  children,
}) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);

  // An edge-to-edge Android window does not resize for the keyboard, so both
  // platforms pad. The offset removes the bottom inset, which the keyboard covers.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[
        tw`flex-1 bg-page`,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {onBack && (
        <BackHeader title={title} onBack={onBack} right={headerRight} />
      )}
      {!onBack && Boolean(title) && (
        <TitleHeader title={title} eyebrow={eyebrow} right={headerRight} />
      )}
      {banner && <View style={tw`px-4 pb-3 gap-3`}>{banner}</View>}
      {isScrollable ? (
        <ScrollView
          style={tw`flex-1`}
          contentContainerStyle={[tw`grow px-4 pb-4 gap-3`, style]}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}>
          {children}
        </ScrollView>
      ) : (
        <View style={[tw`flex-1`, style]}>{children}</View>
      )}
      {footer && (
        <View style={tw`px-4 py-3 gap-3 bg-card border-t border-outline`}>
          {footer}
        </View>
      )}
      <View style={[footer && tw`bg-card`, {height: bottomInset}]} />
    </KeyboardAvoidingView>
  );
}
