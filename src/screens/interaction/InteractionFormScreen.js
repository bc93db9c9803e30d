import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {
  AmountField,
  Avatar,
  Card,
  ChoiceField,
  Columns,
  ListRow,
  Notice,
  Screen,
  SelectField,
  showToast,
  TextField,
} from '../../components';
import {interactionStrings as strings} from '../../constants/strings/interactions';
import {addDaysToDate} from '../../domain/dates';
import {isAgreementOpen} from '../../domain/ledger';
import {formatAmount} from '../../domain/money';
import {formatPhone} from '../../domain/phone';
import {interactionSchema} from '../../domain/schemas/interaction';
import {useAppForm} from '../../hooks/useAppForm';
import {useOutboxCorrection} from '../../hooks/useOutboxCorrection';
import {useRecordId} from '../../hooks/useRecordId';
import {useStores} from '../../hooks/useStores';
import {DateField} from '../shared/DateField';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';
import {createOptions} from '../shared/options';
import {RejectionNotice} from '../shared/RejectionNotice';
import {KIND_ICONS} from './kindIcons';

const KIND_OPTIONS = createOptions(strings.kinds, KIND_ICONS);

function getDefaultValues(draft, openAgreements, today) {
  return {
    kind: draft.kind ?? 'visit',
    agreementId: draft.agreementId ?? openAgreements[0]?.id ?? '',
    text: draft.text ?? '',
    promiseDate: draft.promiseDate ?? addDaysToDate(today, 1),
    promisePesewas: draft.promisePesewas
      ? formatAmount(draft.promisePesewas)
      : '',
  };
}

function PromiseFields({form, today}) {
  return (
    <>
      <Columns>
        <DateField
          form={form}
          name="promiseDate"
          label={strings.promiseDate}
          minimumDate={today}
        />
        <AmountField
          form={form}
          name="promisePesewas"
          label={strings.promiseAmount}
          nextField="text"
        />
      </Columns>
      <Notice message={strings.promiseHint} />
    </>
  );
}

export const InteractionFormScreen = observer(function InteractionFormScreen({
  navigation,
  route,
}) {
  const {customers, agreements, interactions, clock} = useStores();
  const correction = useOutboxCorrection();
  const id = useRecordId();
  const draft = correction.item?.payload ?? route.params;
  const {customerId} = draft;
  const customer = customers.getById(customerId);
  const openAgreements = agreements
    .listByCustomer(customerId)
    .filter(isAgreementOpen);

  async function saveInteraction(values) {
    await interactions.create({id, customerId, ...values});
    showToast(values.kind === 'promise' ? strings.promiseSaved : strings.saved);
  }

  const form = useAppForm({
    schema: interactionSchema,
    context: {today: clock.today},
    defaultValues: getDefaultValues(draft, openAgreements, clock.today),
    onSubmit: correction.item ? correction.resend : saveInteraction,
    onSaved: navigation.goBack,
  });
  const isPromise =
    useWatch({control: form.control, name: 'kind'}) === 'promise';

  return (
    <Screen
      title={isPromise ? strings.promiseFormTitle : strings.title}
      onBack={navigation.goBack}
      footer={
        <FormFooter
          form={form}
          label={isPromise ? strings.savePromise : strings.save}
        />
      }>
      <RejectionNotice recordId={correction.item?.recordId} />
      {customer && (
        <Card isList>
          <ListRow
            leading={<Avatar name={customer.fullName} />}
            title={customer.fullName}
            subtitle={formatPhone(customer.phone)}
          />
        </Card>
      )}
      <ChoiceField
        form={form}
        name="kind"
        label={strings.kind}
        options={KIND_OPTIONS}
      />
      {openAgreements.length > 1 && (
        <SelectField
          form={form}
          name="agreementId"
          label={strings.agreement}
          options={openAgreements.map(item => ({
            value: item.id,
            label: item.productName,
          }))}
        />
      )}
      {isPromise && <PromiseFields form={form} today={clock.today} />}
      <TextField
        form={form}
        name="text"
        label={isPromise ? strings.optionalText : strings.text}
        isMultiline
      />
      <DiscardGuard form={form} />
    </Screen>
  );
});
