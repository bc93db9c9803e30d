import {View} from 'react-native';
import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {ScalePressable} from '../controls/ScalePressable';
import {Text} from '../Text';
import {CountBadge} from './CountBadge';
import {IconTile} from './IconTile';

export function ShortcutTiles({items, style}) {
  return (
    <View style={[tw`flex-row gap-1 py-1`, style]}>
      {items.map(({label, icon, tone, badgeCount, onPress}) => (
        <ScalePressable
          key={label}
          aria-label={commonStrings.withCount(label, badgeCount)}
          onPress={() => onPress()}
          style={tw`flex-1 items-center gap-1.5`}>
          <View>
            <IconTile icon={icon} tone={tone} size={52} />
            <CountBadge
              count={badgeCount}
              style={tw`absolute -top-1 -right-2`}
            />
          </View>
          <Text variant="caption" weight="semibold" color="body" align="center">
            {label}
          </Text>
        </ScalePressable>
      ))}
    </View>
  );
}
