import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Button} from '../controls/Button';
import {IconTile} from '../display/IconTile';
import {Card} from '../layout/Card';
import {Columns} from '../layout/Columns';
import {Text} from '../Text';

export function EmptyState({icon, tone, title, message, actions = [], style}) {
  return (
    <Card style={[tw`gap-4`, style]}>
      <View style={tw`items-center gap-1 py-1`}>
        <IconTile icon={icon} tone={tone} size={72} style={tw`mb-2`} />
        <Text variant="section" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text
            color="secondary"
            align="center"
            style={tw`text-[14px] leading-5`}>
            {message}
          </Text>
        )}
      </View>
      {actions.length > 0 && (
        <Columns>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              size="small"
              variant={index === 0 ? 'primary' : 'secondary'}
              style={tw`grow px-2`}
              {...action}
            />
          ))}
        </Columns>
      )}
    </Card>
  );
}
