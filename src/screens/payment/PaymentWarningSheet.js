import {ConfirmSheet} from '../../components';
import {paymentStrings as strings} from '../../constants/strings/payments';
import {formatTime} from '../../domain/dates';
import {formatMoney} from '../../domain/money';

/** warning is the result of findPaymentWarning. */
export function PaymentWarningSheet({
  warning,
  amountPesewas,
  customerName,
  ...sheetProps
}) {
  const amount = formatMoney(amountPesewas);
  const wording =
    warning.kind === 'repeat'
      ? {
          title: strings.repeatTitle,
          message: strings.repeatMessage(
            customerName,
            amount,
            formatTime(warning.payment.recordedAt),
          ),
        }
      : {
          title: strings.largeTitle,
          message: strings.largeMessage(
            customerName,
            amount,
            formatMoney(warning.expectedPesewas),
          ),
        };

  return (
    <ConfirmSheet
      isOpen
      confirmLabel={strings.recordAnyway(amount)}
      cancelLabel={strings.goBack}
      {...wording}
      {...sheetProps}
    />
  );
}
