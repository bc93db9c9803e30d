import {observer} from 'mobx-react-lite';
import {Amount, Badge, icons, IconTile, ListRow} from '../../components';
import {cashStrings as strings} from '../../constants/strings/cash';
import {commonStrings} from '../../constants/strings/common';
import {formatMoment} from '../../domain/relativeTimes';
import {useStores} from '../../hooks/useStores';
import {getHandoverBadge} from '../myCash/HandoverRow';

export const AgentHandoverRow = observer(function AgentHandoverRow({
  handover,
  onCount,
}) {
  const {users, clock, sync} = useStores();
  const rowProps = {
    title: users.getName(handover.agentId),
    subtitle: formatMoment(handover.createdAt, clock.today),
  };

  if (handover.confirmedAt) {
    return (
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icons.cash} tone="success" />}
        value={<Amount pesewas={handover.countedPesewas} />}
        caption={<Badge {...getHandoverBadge(handover)} />}
      />
    );
  }
  const canCount = sync.isOnline && !handover.isPending;
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icons.clock} tone="warning" />}
      value={<Amount pesewas={handover.declaredPesewas} />}
      caption={
        canCount ? (
          <Badge label={strings.count} tone="info" />
        ) : (
          commonStrings.needsInternet
        )
      }

      onPress={canCount ? () => onCount(handover) : undefined}
    />
  );
});
