import {useWatch} from 'react-hook-form';
import {Amount, Card, Text} from '../../components';
import {productStrings as strings} from '../../constants/strings/products';
import {tw} from '../../constants/theme';
import {calculatePricing} from '../../domain/schedule';
import {productSchema} from '../../domain/schemas/product';

const priceSchema = productSchema.omit(['name']);

export function PricePreview({form}) {
  const values = useWatch({control: form.control});

  if (!priceSchema.isValidSync(values)) {
    return null;
  }

  const {cashPricePesewas, defaultMarkupBasisPoints} = priceSchema.cast(values);
  const {totalPayablePesewas} = calculatePricing({
    cashPricePesewas,
    depositPesewas: 0,
    markupBasisPoints: defaultMarkupBasisPoints,
    instalmentCount: 1,
  });

  return (
    <Card style={tw`gap-1`}>
      <Text variant="secondary">{strings.previewLabel}</Text>
      <Amount pesewas={totalPayablePesewas} size="title" />
      <Text variant="caption">{strings.previewMessage}</Text>
    </Card>
  );
}
