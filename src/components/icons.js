// Imported by path: importing the package's index doubles the release bundle.
import Activity from 'iconsax-react-nativejs/dist/esm/Activity';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArchiveBox from 'iconsax-react-nativejs/dist/esm/ArchiveBox';
import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Box from 'iconsax-react-nativejs/dist/esm/Box';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import CalendarTick from 'iconsax-react-nativejs/dist/esm/CalendarTick';
import Call from 'iconsax-react-nativejs/dist/esm/Call';
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import Category from 'iconsax-react-nativejs/dist/esm/Category';
import ChartSquare from 'iconsax-react-nativejs/dist/esm/ChartSquare';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import DocumentText from 'iconsax-react-nativejs/dist/esm/DocumentText';
import DocumentUpload from 'iconsax-react-nativejs/dist/esm/DocumentUpload';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import Key from 'iconsax-react-nativejs/dist/esm/Key';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import LogoutCurve from 'iconsax-react-nativejs/dist/esm/LogoutCurve';
import MessageText from 'iconsax-react-nativejs/dist/esm/MessageText';
import Mobile from 'iconsax-react-nativejs/dist/esm/Mobile';
import Moneys from 'iconsax-react-nativejs/dist/esm/Moneys';
import More from 'iconsax-react-nativejs/dist/esm/More';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import Routing2 from 'iconsax-react-nativejs/dist/esm/Routing2';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import SearchStatus from 'iconsax-react-nativejs/dist/esm/SearchStatus';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import Shop from 'iconsax-react-nativejs/dist/esm/Shop';
import ShoppingBag from 'iconsax-react-nativejs/dist/esm/ShoppingBag';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import TaskSquare from 'iconsax-react-nativejs/dist/esm/TaskSquare';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import TruckFast from 'iconsax-react-nativejs/dist/esm/TruckFast';
import User from 'iconsax-react-nativejs/dist/esm/User';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import Wallet2 from 'iconsax-react-nativejs/dist/esm/Wallet2';

export const icons = {
  activity: Activity,
  add: Add,
  addUser: UserAdd,
  archive: ArchiveBox,
  audit: ClipboardText,
  back: ArrowLeft2,
  calendar: Calendar,
  call: Call,
  camera: Camera,
  cash: Wallet2,
  chart: ChartSquare,
  chevron: ArrowRight2,
  clock: Clock,
  close: CloseCircle,
  collect: Routing2,
  copy: Copy,
  customers: Profile2User,
  deliver: TruckFast,
  document: DocumentText,
  down: ArrowDown2,
  download: DocumentDownload,
  edit: Edit2,
  eye: Eye,
  eyeOff: EyeSlash,
  firm: Shop,
  home: Home2,
  info: InfoCircle,
  key: Key,
  location: Location,
  lock: Lock1,
  menu: Category,
  momo: Mobile,
  more: More,
  note: MessageText,
  offline: CloudCross,
  payment: Moneys,
  product: Box,
  promise: CalendarTick,
  receipt: ReceiptText,
  refresh: Refresh,
  review: Flag,
  sale: ShoppingBag,
  search: SearchNormal1,
  noResults: SearchStatus,
  settings: Setting2,
  share: Share,
  signOut: LogoutCurve,
  sms: Sms,
  success: TickCircle,
  syncing: CloudChange,
  tasks: TaskSquare,
  upload: DocumentUpload,
  user: User,
  visit: Location,
  voided: CloseCircle,
  warning: Danger,
  workers: People,
};
