import {useNavigation} from '@react-navigation/native';
import {
  Amount,
  EmptyState,
  icons,
  IconTile,
  SelectionSheet,
} from '../../components';
import {routes} from '../../constants/routes';
import {saleStrings as strings} from '../../constants/strings/agreements';
import {searchByName} from '../../domain/search';
import {useStores} from '../../hooks/useStores';

export function ProductSheet(sheetProps) {
  const navigation = useNavigation();
  const {products, session} = useStores();

  function openProductForm() {
    sheetProps.onClose();
    navigation.navigate(routes.ProductForm);
  }

  return (
    <SelectionSheet
      {...sheetProps}
      title={strings.chooseProduct}
      searchPlaceholder={strings.searchProducts}
      findItems={query => searchByName(products.active, query)}
      describeItem={product => ({
        leading: <IconTile icon={icons.product} tone="info" />,
        title: product.name,
        value: <Amount pesewas={product.cashPricePesewas} />,
      })}
      emptyState={
        <EmptyState
          icon={icons.product}
          title={strings.noProductsTitle}
          message={
            session.isAdmin
              ? strings.noProductsForAdmin
              : strings.noProductsForWorker
          }
          actions={
            session.isAdmin
              ? [{label: strings.addProduct, onPress: openProductForm}]
              : []
          }
        />
      }
    />
  );
}
