import {Pressable, View} from 'react-native';
import {Icon, Text} from '../components';
import {tw} from '../constants/theme';

function TabButton({label, icon, isActive, onPress}) {
  const color = isActive ? 'primary' : 'secondary';

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={({pressed}) =>
        tw.style(
          'flex-1 items-center gap-0.5 pt-1.5 pb-2',
          pressed && 'opacity-70',
        )
      }>
      <View
        style={tw.style(
          'w-13 h-8 items-center justify-center rounded-input',
          isActive ? 'bg-highlight' : 'bg-card',
        )}>
        <Icon
          icon={icon}
          size={24}
          color={color}
          variant={isActive ? 'Bold' : 'Linear'}
        />
      </View>
      <Text
        variant="inherit"
        weight={isActive ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={tw`text-[11.5px]`}>
        {label}
      </Text>
    </Pressable>
  );
}

export function TabBar({state, navigation, insets, icons, labels}) {
  function selectTab(route) {
    navigation.emit({type: 'tabPress', target: route.key});
    navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[
        tw`flex-row bg-card border-t border-outline`,
        {paddingBottom: insets.bottom},
      ]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={labels[route.name]}
          icon={icons[route.name]}
          isActive={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}
