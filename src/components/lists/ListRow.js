import {Pressable, View} from 'react-native';
import {tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {icons} from '../icons';
import {Text} from '../Text';
import {TextOrNode} from './TextOrNode';

const contentStyle = tw`flex-1 flex-row items-center gap-3 min-h-16 px-4 py-2.5`;

export function ListRow({
  leading,
  title,
  subtitle,
  footer,
  value,
  caption,
  captionColor,
  trailing,
  hasChevron,
  isSelected,
  onPress,
  onLongPress,
  accessibilityLabel,
  style,
}) {
  const content = (
    <>
      {leading}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <TextOrNode variant="secondary" numberOfLines={2} content={subtitle} />
        {footer && (
          <View style={tw`flex-row flex-wrap gap-1 mt-0.5`}>{footer}</View>
        )}
      </View>
      {Boolean(value || caption) && (
        <View style={tw`items-end gap-0.5`}>
          <TextOrNode variant="rowTitle" content={value} />
          <TextOrNode
            variant="caption"
            color={captionColor}
            content={caption}
          />
        </View>
      )}
      {hasChevron && <Icon icon={icons.chevron} size={18} color="secondary" />}
    </>
  );
  const rowStyle = [contentStyle, trailing && tw`pr-2`];

  return (
    <View style={[tw`flex-row items-center`, style]}>
      {onPress ? (
        <Pressable
          role={isSelected === undefined ? 'button' : 'checkbox'}
          aria-checked={isSelected}
          aria-label={accessibilityLabel}
          onPress={onPress}
          onLongPress={onLongPress}
          style={({pressed}) => [rowStyle, pressed && tw`bg-divider`]}>
          {content}
        </Pressable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {trailing && <View style={tw`pr-3`}>{trailing}</View>}
    </View>
  );
}
