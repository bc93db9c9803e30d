import {useNavigation} from '@react-navigation/native';
import {Button, Columns, icons} from '../../components';
import {routes} from '../../constants/routes';
import {customerStrings as strings} from '../../constants/strings/customers';
import {paymentStrings} from '../../constants/strings/payments';

/** The main action is Log payment while the customer owes, and New sale otherwise. */
export function PortfolioActions({customerId, hasBalance}) {
  const navigation = useNavigation();
  const createAction = (label, routeName) => ({
    label,
    onPress: () => navigation.navigate(routeName, {customerId}),
  });
  const saleAction = createAction(strings.newSale, routes.NewSale);
  const noteAction = createAction(strings.addNote, routes.InteractionForm);
  const paymentAction = createAction(paymentStrings.title, routes.LogPayment);

  return (
    <>
      <Columns>
        {hasBalance && (
          <Button
            {...saleAction}
            icon={icons.sale}
            variant="secondary"
            size="small"
          />
        )}
        <Button
          {...noteAction}
          icon={icons.note}
          variant="secondary"
          size="small"
        />
      </Columns>
      <Button {...(hasBalance ? paymentAction : saleAction)} />
    </>
  );
}
