import {routes} from '../constants/routes';
import {AgreementScreen} from '../screens/agreement/AgreementScreen';
import {CollectScreen} from '../screens/collect/CollectScreen';
import {CustomerFormScreen} from '../screens/customers/CustomerFormScreen';
import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {InteractionFormScreen} from '../screens/interaction/InteractionFormScreen';
import {MyCashScreen} from '../screens/myCash/MyCashScreen';
import {LogPaymentScreen} from '../screens/payment/LogPaymentScreen';
import {PortfolioScreen} from '../screens/portfolio/PortfolioScreen';
import {ReceiptScreen} from '../screens/receipt/ReceiptScreen';
import {NewSaleScreen} from '../screens/sale/NewSaleScreen';
import {WorkerHomeScreen} from '../screens/workerHome/WorkerHomeScreen';

export const fieldScreens = [
  {
    name: routes.WorkerHome,
    component: WorkerHomeScreen,
    isTab: true,
    role: 'worker',
  },
  {name: routes.Collect, component: CollectScreen, isTab: true, role: 'worker'},
  {name: routes.Customers, component: CustomersScreen, isTab: true},
  {name: routes.CustomerForm, component: CustomerFormScreen},
  {name: routes.Customer, component: PortfolioScreen},
  {name: routes.NewSale, component: NewSaleScreen},
  {name: routes.Agreement, component: AgreementScreen},
  {name: routes.LogPayment, component: LogPaymentScreen},
  {name: routes.Receipt, component: ReceiptScreen},
  {name: routes.InteractionForm, component: InteractionFormScreen},
  {name: routes.MyCash, component: MyCashScreen},
];
