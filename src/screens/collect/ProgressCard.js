import {Amount, Card, ProgressBar, Row, Text} from '../../components';
import {collectStrings as strings} from '../../constants/strings/collect';
import {tw} from '../../constants/theme';

export function ProgressCard({
  list: {duePesewas, paidCustomerCount, customerCount},
}) {
  const progressText = strings.progress(paidCustomerCount, customerCount);

  return (
    <Card style={tw`gap-2.5`}>
      <Row isSpread>
        <Amount pesewas={duePesewas} size="title" />
        <Text variant="secondary">{strings.stillDue}</Text>
      </Row>
      <ProgressBar
        value={paidCustomerCount}
        max={customerCount}
        accessibilityLabel={progressText}
      />
      <Text variant="secondary">{progressText}</Text>
    </Card>
  );
}
