import {Amount, Card, DetailRow, Divider} from '../../components';
import {importStrings as strings} from '../../constants/strings/import';

export function ImportTotals({result}) {
  return (
    <Card>
      <DetailRow label={strings.created} value={String(result.createdCount)} />
      <DetailRow label={strings.skipped} value={String(result.skippedCount)} />
      <DetailRow
        label={strings.newCustomers}
        value={String(result.newCustomerCount)}
      />
      <DetailRow
        label={strings.newProducts}
        value={String(result.newProductCount)}
      />
      <Divider isDashed />
      <DetailRow
        label={strings.totalPayable}
        value={<Amount pesewas={result.totalPayablePesewas} />}
      />
      <DetailRow
        label={strings.paid}
        value={<Amount pesewas={result.paidPesewas} />}
      />
      <DetailRow
        label={strings.balance}
        value={<Amount size="stat" pesewas={result.balancePesewas} />}
      />
    </Card>
  );
}
