import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button, IconTile, Notice, Screen, Text} from '../../components';
import {tw} from '../../constants/theme';

/** The layout of the signed-out forms that open from Sign in. */
export function AuthForm({form, icon, title, message, submitLabel, children}) {
  const navigation = useNavigation();

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <>
          <Notice tone="danger" message={form.errorMessage} />
          <Button
            label={submitLabel}
            isLoading={form.isSaving}
            onPress={form.submit}
          />
        </>
      }>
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
