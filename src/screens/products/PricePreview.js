import {useWatch} from 'react-hook-form';
import {Amount, Card, Text} from '../../components';
import {productStrings as strings} from '../../constants/strings/products';
import {tw} from '../../constants/theme';
import {calculateFinancedAmount} from '../../domain/schedule';
import {productSchema} from '../../domain/schemas/product';

const priceSchema = productSchema.omit(['name']);

export function PricePreview({form}) {
  const values = useWatch({control: form.control});

  if (!priceSchema.isValidSync(values)) {
    return null;
  }

  const {cashPricePesewas, defaultMarkupBasisPoints} = priceSchema.cast(values);
  const pricePesewas = calculateFinancedAmount({
    cashPricePesewas,
    depositPesewas: 0,
    markupBasisPoints: defaultMarkupBasisPoints,
  });

  return (
    <Card style={tw`gap-1`}>
      <Text variant="secondary">{strings.previewLabel}</Text>
      <Amount pesewas={pricePesewas} size="title" />
      <Text variant="caption">{strings.previewMessage}</Text>
    </Card>
  );
}
