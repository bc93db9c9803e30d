import {routes} from '../constants/routes';
import {ActivityScreen} from '../screens/activity/ActivityScreen';
import {PaymentListScreen} from '../screens/activity/PaymentListScreen';
import {AdminHomeScreen} from '../screens/adminHome/AdminHomeScreen';
import {AgreementListScreen} from '../screens/agreementList/AgreementListScreen';
import {AuditLogScreen} from '../screens/audit/AuditLogScreen';
import {CashScreen} from '../screens/cash/CashScreen';
import {FirmSettingsScreen} from '../screens/firm/FirmSettingsScreen';
import {ImportScreen} from '../screens/import/ImportScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {ReviewScreen} from '../screens/review/ReviewScreen';
import {InviteScreen} from '../screens/workers/InviteScreen';
import {WorkerDetailScreen} from '../screens/workers/WorkerDetailScreen';
import {WorkersScreen} from '../screens/workers/WorkersScreen';

export const officeScreens = [
  {name: routes.AdminHome, component: AdminHomeScreen, isTab: true},
  {name: routes.Activity, component: ActivityScreen, isTab: true},
  {name: routes.Workers, component: WorkersScreen, isTab: true},
  {name: routes.PaymentList, component: PaymentListScreen},
  {name: routes.AgreementList, component: AgreementListScreen},
  {name: routes.WorkerDetail, component: WorkerDetailScreen},
  {name: routes.Invite, component: InviteScreen},
  {name: routes.Review, component: ReviewScreen},
  {name: routes.Cash, component: CashScreen},
  {name: routes.AuditLog, component: AuditLogScreen},
  {name: routes.FirmSettings, component: FirmSettingsScreen},
  {name: routes.Import, component: ImportScreen},
  {name: routes.Reports, component: ReportsScreen},
].map(screen => ({...screen, role: 'admin'}));
