import {observer} from 'mobx-react-lite';
import {Amount, Avatar, Checkbox, ListRow} from '../../components';
import {agreementListStrings as strings} from '../../constants/strings/agreementList';
import {useStores} from '../../hooks/useStores';
import {AgentLabel} from '../shared/AgentLabel';

/** isSelected is undefined outside selection mode. */
export const AgreementListRow = observer(function AgreementListRow({
  agreement,
  isSelected,
  onPress,
  onLongPress,
}) {
  const {agreements, customers, users} = useStores();
  const customerName = customers.getName(agreement.customerId);
  const {balancePesewas, daysLate, status} = agreements.getSummary(agreement);
  const lateColor = status === 'delinquent' ? 'danger' : 'warning';

  return (
    <ListRow
      leading={
        isSelected === undefined ? (
          <Avatar name={customerName} />
        ) : (
          <Checkbox isChecked={isSelected} />
        )
      }
      title={customerName}
      subtitle={agreement.productName}
      footer={<AgentLabel name={users.getName(agreement.collectorId)} />}
      value={<Amount pesewas={balancePesewas} />}
      caption={daysLate > 0 ? strings.daysLate(daysLate) : strings.upToDate}
      captionColor={daysLate > 0 ? lateColor : undefined}
      isSelected={isSelected}
      onPress={() => onPress(agreement.id)}
      onLongPress={() => onLongPress(agreement.id)}
    />
  );
});
