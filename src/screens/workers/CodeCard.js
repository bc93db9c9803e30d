import {View} from 'react-native';
import {Button, Card, Columns, icons, showToast, Text} from '../../components';
import {codeStrings as strings} from '../../constants/strings/workers';
import {tw} from '../../constants/theme';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useServices} from '../../hooks/useServices';

/** A single-use code that the Admin passes on. */
export function CodeCard({code, instructions, shareMessage}) {
  const {clipboard, share} = useServices();
  const runAction = useActionRunner();

  function copyCode() {
    clipboard.copyText(code);
    showToast(strings.copied);
  }

  return (
    <Card>
      <View style={tw`py-5 rounded-button bg-info-fill`}>
        <Text
          testID="access-code"
          variant="title"
          align="center"
          selectable
          numberOfLines={1}
          adjustsFontSizeToFit
          style={tw`text-[28px] leading-9 tracking-[3px]`}>
          {code}
        </Text>
      </View>
      <Text variant="secondary" align="center">
        {instructions}
      </Text>
      <Columns>
        <Button
          size="small"
          variant="secondary"
          icon={icons.copy}
          label={strings.copy}
          onPress={copyCode}
        />
        <Button
          size="small"
          icon={icons.share}
          label={strings.share}
          onPress={() =>
            runAction(() => share.shareText({message: shareMessage}))
          }
        />
      </Columns>
    </Card>
  );
}
