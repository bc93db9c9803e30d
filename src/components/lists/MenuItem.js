import {Pressable, View} from 'react-native';
import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {CountBadge} from '../display/CountBadge';
import {IconTile} from '../display/IconTile';
import {Icon} from '../Icon';
import {icons} from '../icons';
import {Text} from '../Text';

/** With a tone, the icon sits in a tinted tile. */
export function MenuItem({
  label,
  icon,
  tone,
  detail,
  badgeCount,
  isDanger,
  isDisabled,
  hasChevron,
  onPress,
}) {
  const enabledColor = isDanger ? 'danger' : 'heading';
  const color = isDisabled ? 'secondary' : enabledColor;

  return (
    <Pressable
      role="button"
      aria-label={
        badgeCount ? commonStrings.withCount(label, badgeCount) : undefined
      }
      disabled={isDisabled}
      onPress={onPress}
      style={({pressed}) => [
        tw`flex-row items-center gap-3 min-h-13 px-4 py-2.5`,
        pressed && tw`bg-divider`,
      ]}>
      {icon &&
        (tone ? (
          <IconTile icon={icon} tone={tone} size={36} />
        ) : (
          <Icon icon={icon} color={color} />
        ))}
      <View style={tw`flex-1`}>
        <Text variant="rowTitle" color={color}>
          {label}
        </Text>
        {Boolean(detail) && <Text variant="secondary">{detail}</Text>}
      </View>
      <CountBadge count={badgeCount} />
      {hasChevron && <Icon icon={icons.chevron} size={18} color="secondary" />}
    </Pressable>
  );
}
