import {View} from 'react-native';
import {Amount, Badge, icons, SuccessMark, Text} from '../../components';
import {receiptStrings as strings} from '../../constants/strings/payments';
import {tw} from '../../constants/theme';

function getStatusBadge(payment, voidRequest) {
  if (payment.voidedAt) {
    return {label: strings.voidReason(payment.voidReason), icon: icons.voided};
  }
  if (voidRequest) {
    return voidRequest.resolution
      ? {label: strings.mistakeDeclined, tone: 'info', icon: icons.info}
      : {label: strings.mistakeReported, tone: 'warning', icon: icons.warning};
  }
  return payment.isPending
    ? {label: strings.waitingToSync, tone: 'warning', icon: icons.clock}
    : {label: strings.synced, tone: 'success', icon: icons.success};
}

export function ReceiptHeader({payment, voidRequest, isNew}) {
  const isVoided = Boolean(payment.voidedAt);
  const headings =
    payment.kind === 'deposit'
      ? strings.depositHeadings
      : strings.paymentHeadings;

  return (
    <View style={tw.style('items-center gap-1 pb-1', isNew && 'pt-5')}>
      {isNew && !isVoided && <SuccessMark style={tw`mb-2`} />}
      <Text variant="section" role="heading">
        {isVoided ? headings.voided : headings.recorded}
      </Text>
      <Amount
        pesewas={payment.amountPesewas}
        size="main"
        isVoided={isVoided}
        hasCurrency={!isVoided}
      />
      {!payment.isRejected && (
        <Badge {...getStatusBadge(payment, voidRequest)} />
      )}
    </View>
  );
}
