import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {Notice, Screen} from '../../components';
import {saleStrings as strings} from '../../constants/strings/agreements';
import {formatMoney} from '../../domain/money';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';
import {RejectionNotice} from '../shared/RejectionNotice';
import {
  ExistingAgreementFields,
  SerialAndGuarantorFields,
} from './OptionalFields';
import {SaleParties} from './SaleParties';
import {SchedulePreview} from './SchedulePreview';
import {TermsFields} from './TermsFields';
import {useSaleForm} from './useSaleForm';

const ArrearsNotice = observer(function ArrearsNotice({form}) {
  const {customers} = useStores();
  const customerId = useWatch({control: form.control, name: 'customerId'});
  const customer = customers.getById(customerId);
  const summary = customer && customers.getSummary(customerId);

  if (!summary?.arrearsPesewas) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={strings.arrears(
        customer.fullName,
        formatMoney(summary.arrearsPesewas),
        summary.daysLate,
      )}
    />
  );
});

export const NewSaleScreen = observer(function NewSaleScreen({
  navigation,
  route,
}) {
  const {session, clock} = useStores();
  const {form, id} = useSaleForm(route.params);

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      footer={<FormFooter form={form} label={strings.confirm} />}>
      <RejectionNotice recordId={id} />
      <SaleParties form={form} />
      <ArrearsNotice form={form} />
      {session.isAdmin && (
        <ExistingAgreementFields form={form} today={clock.today} />
      )}
      <TermsFields form={form} today={clock.today} />
      <SchedulePreview form={form} />
      <SerialAndGuarantorFields form={form} />
      <DiscardGuard form={form} />
    </Screen>
  );
});
