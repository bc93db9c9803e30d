import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {
  Amount,
  Button,
  Card,
  DetailRow,
  Divider,
  icons,
  Notice,
  Row,
  Text,
} from '../../components';
import {saleStrings} from '../../constants/strings/agreements';
import {tw} from '../../constants/theme';
import {formatDate} from '../../domain/dates';
import {buildSchedule} from '../../domain/schedule';
import {parseTerms} from '../../domain/schemas/sale';

const COLLAPSED_ROW_COUNT = 6;
const strings = saleStrings.preview;

export function SchedulePreview({form}) {
  const terms = parseTerms(useWatch({control: form.control}));
  const [isExpanded, setIsExpanded] = useState(false);

  if (!terms) {
    return <Notice icon={icons.calendar} message={strings.incomplete} />;
  }
  const {instalments, instalmentPesewas, totalPayablePesewas} =
    buildSchedule(terms);
  if (instalments.length === 0) {
    return <Notice tone="success" message={strings.paidInFull} />;
  }
  const visibleInstalments = isExpanded
    ? instalments
    : instalments.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card style={tw`gap-2.5`}>
      <Row isSpread gap={2} style={tw`flex-wrap`}>
        <View>
          <Text variant="secondary">
            {strings.plan(instalments.length, terms.frequency)}
          </Text>
          <Amount pesewas={instalmentPesewas} size="title" />
        </View>
        <View style={tw`grow items-end`}>
          <Text variant="secondary">{strings.totalPayable}</Text>
          <Amount pesewas={totalPayablePesewas} />
        </View>
      </Row>
      <Divider />
      {visibleInstalments.map(({seq, dueDate, amountDuePesewas}) => (
        <DetailRow
          key={seq}
          label={`${seq} · ${formatDate(dueDate)}`}
          value={<Amount pesewas={amountDuePesewas} />}
        />
      ))}
      {instalments.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={
            isExpanded ? strings.showFewer : strings.showAll(instalments.length)
          }
          variant="link"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
