import {observer} from 'mobx-react-lite';
import {Card, Divider} from '../../components';
import {agreementStrings} from '../../constants/strings/agreements';
import {formatDate} from '../../domain/dates';
import {formatMoney, formatPercent} from '../../domain/money';
import {formatPhone} from '../../domain/phone';
import {calculatePricing} from '../../domain/schedule';
import {useStores} from '../../hooks/useStores';
import {DetailList} from '../shared/DetailList';

const strings = agreementStrings.terms;

export const TermsCard = observer(function TermsCard({agreement}) {
  const {users} = useStores();
  const {instalmentCount, instalmentPesewas, totalPayablePesewas} =
    calculatePricing(agreement);
  const {frequency, guarantorPhone, openingPaidPesewas} = agreement;
  const plan = strings.instalmentPlan(
    instalmentCount,
    frequency,
    formatMoney(instalmentPesewas),
  );

  return (
    <Card>
      <DetailList
        entries={[
          [strings.cashPrice, formatMoney(agreement.cashPricePesewas)],
          [strings.deposit, formatMoney(agreement.depositPesewas)],
          [strings.markup, `${formatPercent(agreement.markupBasisPoints)}%`],
          [strings.totalPayable, formatMoney(totalPayablePesewas)],
          [strings.instalments, instalmentCount > 0 && plan],
          [
            strings.firstDueDate,
            instalmentCount > 0 && formatDate(agreement.firstDueDate),
          ],
          [
            strings.openingPaid,
            openingPaidPesewas && formatMoney(openingPaidPesewas),
          ],
        ]}
      />
      <Divider />
      <DetailList
        entries={[
          [strings.serialNumber, agreement.serialNumber],
          [strings.guarantor, agreement.guarantorName],
          [
            strings.guarantorPhone,
            guarantorPhone && formatPhone(guarantorPhone),
          ],
          [strings.soldBy, users.getName(agreement.agentId)],
          [strings.collector, users.getName(agreement.collectorId)],
          [strings.courtOrder, agreement.courtOrderReference],
        ]}
      />
    </Card>
  );
});
