import {Pressable, View} from 'react-native';
import {tw} from '../../constants/theme';
import {Icon} from '../Icon';
import {icons} from '../icons';
import {Text} from '../Text';
import {TextOrNode} from './TextOrNode';

const contentStyle = tw`flex-1 flex-row items-center gap-3 min-h-16 px-4 py-2.5`;

function SplitLine({right, children}) {
  return (
    <View style={tw`flex-row items-start gap-2`}>
      <View style={tw`flex-1 self-center`}>{children}</View>
      {right}
    </View>
  );
}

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
  const valueNode = <TextOrNode variant="rowTitle" content={value} />;
  // With a caption, each line has its own right column, so a wide value does not narrow the subtitle.
  const content = (
    <>
      {leading}
      <View style={tw`flex-1 gap-0.5`}>
        <SplitLine right={Boolean(caption) && valueNode}>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
        </SplitLine>
        {Boolean(subtitle || caption) && (
          <SplitLine
            right={
              <TextOrNode
                variant="caption"
                color={captionColor}
                content={caption}
                style={tw`py-px`}
              />
            }>
            <TextOrNode
              variant="secondary"
              numberOfLines={2}
              content={subtitle}
            />
          </SplitLine>
        )}
        {footer && (
          <View style={tw`flex-row flex-wrap gap-1 mt-0.5`}>{footer}</View>
        )}
      </View>
      {!caption && valueNode}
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
