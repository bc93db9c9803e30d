import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Card} from '../layout/Card';
import {SectionHeader} from '../layout/SectionHeader';
import {MenuItem} from './MenuItem';

export function MenuGroup({title, items, style}) {
  return (
    <View style={[tw`gap-2.5`, style]}>
      {Boolean(title) && <SectionHeader title={title} />}
      <Card isList>
        {items.filter(Boolean).map(item => (
          <MenuItem
            key={item.label}
            hasChevron={!item.isDanger && !item.isDisabled}
            {...item}
          />
        ))}
      </Card>
    </View>
  );
}
