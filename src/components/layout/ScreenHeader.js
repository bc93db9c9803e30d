import {View} from 'react-native';
import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {IconButton} from '../controls/IconButton';
import {icons} from '../icons';
import {Text} from '../Text';
import {Row} from './Row';

export function BackHeader({title, onBack, right}) {
  return (
    <Row gap={1} style={tw`min-h-14 px-1 mb-1`}>
      <IconButton
        icon={icons.back}
        label={commonStrings.back}
        onPress={() => onBack()}
      />
      <View style={tw`flex-1`}>
        {Boolean(title) && (
          <Text
            variant="section"
            role="heading"
            align="center"
            numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      <Row gap={0} style={tw`min-w-12 justify-end`}>
        {right}
      </Row>
    </Row>
  );
}

export function TitleHeader({title, eyebrow, right}) {
  return (
    <Row style={tw`min-h-18 px-4 py-3`}>
      <View style={tw`flex-1`}>
        {Boolean(eyebrow) && <Text variant="secondary">{eyebrow}</Text>}
        <Text variant="title" role="heading" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {right}
    </Row>
  );
}
