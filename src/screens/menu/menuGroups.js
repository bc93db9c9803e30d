import {icons} from '../../components';
import {routes} from '../../constants/routes';
import {menuStrings as strings} from '../../constants/strings/menu';

const createItem = (route, label, icon, tone) => ({route, label, icon, tone});

const fieldGroup = {
  title: strings.fieldGroup,
  items: [
    createItem(
      routes.CustomerForm,
      strings.newCustomer,
      icons.addUser,
      'indigo',
    ),
    createItem(routes.NewSale, strings.newSale, icons.sale, 'info'),
    createItem(routes.LogPayment, strings.logPayment, icons.payment, 'success'),
    createItem(routes.MyCash, strings.myCash, icons.cash, 'warning'),
  ],
};

const moneyGroup = {
  title: strings.moneyGroup,
  items: [
    createItem(routes.Cash, strings.cash, icons.cash, 'success'),
    createItem(routes.Review, strings.review, icons.review, 'warning'),
    createItem(routes.Reports, strings.reports, icons.chart, 'info'),
  ],
};

const firmGroup = {
  title: strings.firmGroup,
  items: [
    createItem(routes.Tasks, strings.tasks, icons.tasks, 'info'),
    createItem(routes.Products, strings.products, icons.product, 'indigo'),
    createItem(routes.Invite, strings.invite, icons.workers, 'success'),
    createItem(routes.Import, strings.import, icons.upload, 'warning'),
    createItem(routes.AuditLog, strings.auditLog, icons.audit, 'neutral'),
    createItem(
      routes.FirmSettings,
      strings.firmSettings,
      icons.firm,
      'neutral',
    ),
  ],
};

const accountGroup = {
  title: strings.accountGroup,
  items: [
    createItem(routes.Settings, strings.settings, icons.settings, 'neutral'),
  ],
};

export const menuGroups = {
  admin: [moneyGroup, firmGroup, fieldGroup, accountGroup],
  worker: [fieldGroup, accountGroup],
};
