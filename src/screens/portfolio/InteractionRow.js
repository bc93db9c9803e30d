import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {Badge, DetailLine, icons, IconTile, Row, Text} from '../../components';
import {interactionStrings as strings} from '../../constants/strings/interactions';
import {tw} from '../../constants/theme';
import {formatDateTime, formatShortDate} from '../../domain/dates';
import {formatMoney} from '../../domain/money';
import {getPromiseStatus} from '../../domain/promises';
import {useStores} from '../../hooks/useStores';
import {KIND_ICONS} from '../interaction/kindIcons';
import {PendingBadge} from '../shared/PendingBadge';

const PROMISE_BADGES = {
  kept: {tone: 'success', icon: icons.success},
  broken: {tone: 'danger', icon: icons.warning},
  open: {tone: 'indigo', icon: icons.clock},
};

function getTitle({kind, outcome, promiseDate, promisePesewas}, today) {
  if (promiseDate) {
    return strings.promiseTitle(
      promisePesewas && formatMoney(promisePesewas),
      formatShortDate(promiseDate, today),
    );
  }
  return strings.outcomes[outcome] ?? strings.kinds[kind];
}

export const InteractionRow = observer(function InteractionRow({interaction}) {
  const {users, payments, clock} = useStores();
  const {kind, text, customerId, promiseDate, isPending} = interaction;
  const promiseStatus =
    promiseDate &&
    getPromiseStatus(
      interaction,
      payments.listByCustomer(customerId),
      clock.today,
    );

  return (
    <Row style={tw`items-start px-4 py-3`}>
      <IconTile
        icon={KIND_ICONS[kind]}
        tone={promiseDate ? 'indigo' : 'info'}
      />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="rowTitle">{getTitle(interaction, clock.today)}</Text>
        {Boolean(text) && <Text>{text}</Text>}
        <DetailLine
          variant="caption"
          parts={[
            formatDateTime(interaction.createdAt),
            users.getName(interaction.agentId),
          ]}
        />
        {(promiseStatus || isPending) && (
          <Row gap={1} style={tw`mt-0.5`}>
            {promiseStatus && (
              <Badge
                label={strings.promiseStatuses[promiseStatus]}
                {...PROMISE_BADGES[promiseStatus]}
              />
            )}
            {isPending && <PendingBadge />}
          </Row>
        )}
      </View>
    </Row>
  );
});
