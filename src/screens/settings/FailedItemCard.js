import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  Button,
  Card,
  Columns,
  ConfirmSheet,
  icons,
  IconTile,
  Notice,
  Row,
  Text,
} from '../../components';
import {commonStrings} from '../../constants/strings/common';
import {settingsStrings as strings} from '../../constants/strings/settings';
import {tw} from '../../constants/theme';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';
import {isKeptForReview} from '../../services/sync/outboxItems';
import {describeOutboxItem} from './describeOutboxItem';

export const FailedItemCard = observer(function FailedItemCard({item}) {
  const navigation = useNavigation();
  const root = useStores();
  const {outbox} = root;
  const {title, subtitle, reason, isResolved, correctionRoute} =
    describeOutboxItem(item, root);
  const removeSheet = useDisclosure();
  const retry = useSubmit(() => outbox.retry(item.id), {showsToast: true});
  const removal = useSubmit(() => outbox.discard(item.id));
  const reviewNotice = isKeptForReview(item) && (
    <Notice message={strings.keptForReview} />
  );

  return (
    <Card>
      <Row>
        <IconTile icon={icons.warning} tone="danger" />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="secondary">{subtitle}</Text>
        </View>
      </Row>
      <Text variant="secondary">{reason}</Text>
      {reviewNotice}
      <Columns>
        {outbox.canDiscard(item) && (
          <Button
            variant="dangerSecondary"
            size="small"
            label={strings.remove}
            onPress={removeSheet.open}
          />
        )}
        {correctionRoute && (
          <Button
            variant="secondary"
            size="small"
            label={strings.correct}
            onPress={() =>
              navigation.navigate(correctionRoute, {outboxItemId: item.id})
            }
          />
        )}
        {!correctionRoute && !isResolved && (
          <Button
            variant="secondary"
            size="small"
            label={commonStrings.tryAgain}
            isLoading={retry.isSubmitting}
            onPress={retry.submit}
          />
        )}
      </Columns>
      <ConfirmSheet
        isOpen={removeSheet.isOpen}
        onClose={removeSheet.close}
        title={strings.removeTitle}
        message={strings.removeMessage(title, subtitle)}
        confirmLabel={strings.confirmRemove}
        cancelLabel={strings.keepItem}
        isDestructive
        isLoading={removal.isSubmitting}
        errorMessage={removal.errorMessage}
        onConfirm={removal.submit}>
        {reviewNotice}
      </ConfirmSheet>
    </Card>
  );
});
