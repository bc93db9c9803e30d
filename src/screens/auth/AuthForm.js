import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {IconTile, Screen, Text} from '../../components';
import {tw} from '../../constants/theme';
import {FormFooter} from '../shared/FormFooter';

/** The layout of the signed-out forms that open from Sign in. */
export function AuthForm({form, icon, title, message, submitLabel, children}) {
  const navigation = useNavigation();

  return (
    <Screen
      onBack={navigation.goBack}
      footer={<FormFooter form={form} label={submitLabel} />}>
      <View style={tw`gap-1 mb-2`}>
        <IconTile icon={icon} size={56} style={tw`mb-3`} />
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
