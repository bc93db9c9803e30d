import {
  Amount,
  Avatar,
  Card,
  DetailRow,
  Divider,
  icons,
  IconTile,
  Row,
  Text,
} from '../../components';
import {reportStrings as strings} from '../../constants/strings/reports';
import {tw} from '../../constants/theme';

/** Without agentName, the figures are the whole firm's. */
export function MonthFiguresCard({agentName, figures}) {
  const renderRow = (label, pesewas, size) => (
    <DetailRow label={label} value={<Amount pesewas={pesewas} size={size} />} />
  );

  return (
    <Card style={tw`gap-2.5`}>
      <Row>
        {agentName ? (
          <Avatar name={agentName} />
        ) : (
          <IconTile icon={icons.firm} />
        )}
        <Text variant="section" role="heading" style={tw`flex-1`}>
          {agentName ?? strings.wholeFirm}
        </Text>
      </Row>
      {renderRow(
        strings.collected,
        figures.cashPesewas + figures.momoPesewas,
        'title',
      )}
      {renderRow(strings.cash, figures.cashPesewas)}
      {renderRow(strings.momo, figures.momoPesewas)}
      <Divider isDashed />
      {renderRow(strings.sales(figures.saleCount), figures.salesPesewas)}
      {renderRow(strings.deposits, figures.depositsPesewas)}
      {renderRow(strings.voids(figures.voidCount), figures.voidedPesewas)}
      {renderRow(strings.handedOver, figures.handedOverPesewas)}
    </Card>
  );
}
