import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useWatch} from 'react-hook-form';
import {
  Amount,
  AmountEntryField,
  Avatar,
  Button,
  Card,
  ChoiceField,
  ListRow,
  Notice,
  Screen,
  TextField,
} from '../../components';
import {paymentStrings as strings} from '../../constants/strings/payments';
import {formatAmount, formatMoney, parseAmount} from '../../domain/money';
import {getExpectedAmount} from '../../domain/payments';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {RejectionNotice} from '../shared/RejectionNotice';
import {AllocationPreview} from './AllocationPreview';
import {METHOD_OPTIONS} from './methods';
import {PaymentWarningSheet} from './PaymentWarningSheet';
import {usePaymentForm} from './usePaymentForm';

function listSuggestions(summary) {
  const {amountDuePesewas, balancePesewas} = summary;
  const expectedPesewas = getExpectedAmount(summary);
  const describeExpected =
    amountDuePesewas > 0 ? strings.suggestDue : strings.suggestNext;
  return [
    expectedPesewas < balancePesewas && {
      label: describeExpected(formatAmount(expectedPesewas)),
      pesewas: expectedPesewas,
    },
    {
      label: strings.suggestBalance(formatAmount(balancePesewas)),
      pesewas: balancePesewas,
    },
  ].filter(Boolean);
}

export const PaymentForm = observer(function PaymentForm({
  agreement,
  customer,
  initialPesewas,
  correction,
}) {
  const navigation = useNavigation();
  const {agreements, clock} = useStores();
  const summary = agreements.getSummary(agreement);
  const {form, warning, dismissWarning} = usePaymentForm({
    agreement,
    summary,
    initialPesewas,
    correction,
  });
  const amountText = useWatch({control: form.control, name: 'amountPesewas'});
  const amountPesewas = parseAmount(amountText);
  const isPayable =
    amountPesewas > 0 && amountPesewas <= summary.balancePesewas;

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      footer={
        <>
          <Notice tone="danger" message={form.errorMessage} />
          <Button
            label={
              isPayable
                ? strings.confirmAmount(formatMoney(amountPesewas))
                : strings.confirm
            }
            isDisabled={!isPayable || warning !== null}
            isLoading={form.isSaving}
            onPress={form.submit}
          />
        </>
      }>
      <RejectionNotice recordId={correction.item?.recordId} />
      <Card isList>
        <ListRow
          leading={<Avatar name={customer.fullName} />}
          title={customer.fullName}
          subtitle={agreement.productName}
          value={<Amount pesewas={summary.balancePesewas} />}
          caption={strings.balance}
        />
      </Card>
      <AmountEntryField
        form={form}
        name="amountPesewas"
        label={strings.amount}
        suggestions={listSuggestions(summary)}
        autoFocus={!initialPesewas}
      />
      {isPayable && (
        <AllocationPreview
          agreement={agreement}
          amountPesewas={amountPesewas}
          today={clock.today}
        />
      )}
      <ChoiceField
        form={form}
        name="method"
        label={strings.method}
        options={METHOD_OPTIONS}
      />
      <TextField
        form={form}
        name="reference"
        label={strings.reference}
        placeholder={strings.referencePlaceholder}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {warning && (
        <PaymentWarningSheet
          warning={warning}
          amountPesewas={amountPesewas}
          customerName={customer.fullName}
          isLoading={form.isSaving}
          onConfirm={form.submit}
          onClose={dismissWarning}
        />
      )}
      <DiscardGuard form={form} />
    </Screen>
  );
});
