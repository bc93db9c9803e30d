import {observer} from 'mobx-react-lite';
import {
  AmountField,
  Columns,
  icons,
  Notice,
  Screen,
  showToast,
  Text,
  TextField,
} from '../../components';
import {productStrings as strings} from '../../constants/strings/products';
import {formatAmount, formatPercent} from '../../domain/money';
import {productSchema} from '../../domain/schemas/product';
import {useAppForm} from '../../hooks/useAppForm';
import {useRecordEditor} from '../../hooks/useRecordEditor';
import {useStores} from '../../hooks/useStores';
import {DiscardGuard} from '../shared/DiscardGuard';
import {FormFooter} from '../shared/FormFooter';
import {RejectionNotice} from '../shared/RejectionNotice';
import {ArchiveButton} from './ArchiveButton';
import {PricePreview} from './PricePreview';

function buildDefaultValues(product) {
  if (!product) {
    return {name: '', cashPricePesewas: '', defaultMarkupBasisPoints: ''};
  }
  return {
    name: product.name,
    cashPricePesewas: formatAmount(product.cashPricePesewas),
    defaultMarkupBasisPoints: formatPercent(
      product.defaultMarkupBasisPoints ?? 0,
    ),
  };
}

export const ProductFormScreen = observer(function ProductFormScreen({
  navigation,
  route,
}) {
  const {productId} = route.params ?? {};
  const {products} = useStores();
  const {initialRecord: product, saveRecord} = useRecordEditor(
    products,
    productId,
  );
  const savedProduct = products.getById(productId);

  const form = useAppForm({
    schema: productSchema,
    defaultValues: buildDefaultValues(product),
    onSubmit: async values => {
      await saveRecord(values);
      showToast(strings.saved);
    },
    onSaved: navigation.goBack,
  });

  return (
    <Screen
      title={product ? strings.editProduct : strings.newProduct}
      onBack={navigation.goBack}
      footer={<FormFooter form={form} label={strings.save} />}>
      {savedProduct?.archived && (
        <Notice
          tone="neutral"
          icon={icons.archive}
          message={strings.archivedNotice}
        />
      )}
      <RejectionNotice recordId={product?.id} />
      <TextField
        form={form}
        name="name"
        label={strings.name}
        placeholder={strings.namePlaceholder}
        nextField="cashPricePesewas"
      />
      <Columns>
        <AmountField
          form={form}
          name="cashPricePesewas"
          label={strings.cashPrice}
          nextField="defaultMarkupBasisPoints"
        />
        <TextField
          form={form}
          name="defaultMarkupBasisPoints"
          label={strings.defaultMarkup}
          placeholder="0"
          suffix="%"
          inputMode="decimal"
          onSubmit={form.submit}
        />
      </Columns>
      <PricePreview form={form} />
      {savedProduct && (
        <>
          <Text variant="secondary">{strings.editMessage}</Text>
          <ArchiveButton product={savedProduct} onChanged={navigation.goBack} />
        </>
      )}
      <DiscardGuard form={form} />
    </Screen>
  );
});
