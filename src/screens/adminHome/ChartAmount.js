import {Amount} from '../../components';

/** A chart's abbreviated total, or the exact amount of its selected point. */
export function ChartAmount({totalPesewas, selectedPoint}) {
  return (
    <Amount
      size="stat"
      pesewas={selectedPoint?.amountPesewas ?? totalPesewas}
      isAbbreviated={!selectedPoint}
    />
  );
}
