import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Amount, icons, IconTile, ListRow} from '../../components';
import {routes} from '../../constants/routes';
import {productStrings as strings} from '../../constants/strings/products';
import {formatPercent} from '../../domain/money';
import {PendingBadge} from '../shared/PendingBadge';

export const ProductRow = memo(function ProductRow({product}) {
  const navigation = useNavigation();
  const markup = product.defaultMarkupBasisPoints;

  return (
    <ListRow
      leading={
        <IconTile
          icon={icons.product}
          tone={product.archived ? 'neutral' : 'indigo'}
        />
      }
      title={product.name}
      subtitle={
        markup ? strings.markup(formatPercent(markup)) : strings.noMarkup
      }
      footer={product.isPending && <PendingBadge />}
      caption={<Amount pesewas={product.cashPricePesewas} />}
      onPress={() =>
        navigation.navigate(routes.ProductForm, {productId: product.id})
      }
    />
  );
});
