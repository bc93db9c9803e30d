import {observer} from 'mobx-react-lite';
import {icons, MenuGroup, Text} from '../../components';
import {exportStrings as strings} from '../../constants/strings/reports';
import {useOnlineAction} from '../../hooks/useOnlineAction';

const FILES = [
  {name: 'payments', icon: icons.payment, tone: 'success'},
  {name: 'agreements', icon: icons.document, tone: 'info'},
  {name: 'customers', icon: icons.customers, tone: 'indigo'},
  {name: 'month-summary', icon: icons.calendar, tone: 'warning'},
];

export const ExportMenu = observer(function ExportMenu({onSelect}) {
  const {requireOnline} = useOnlineAction();
  const items = FILES.map(({name, ...tile}) =>
    requireOnline({
      ...tile,
      ...strings.files[name],
      onPress: () => onSelect(name),
    }),
  );

  return (
    <>
      <MenuGroup items={items} />
      <Text variant="secondary">{strings.introduction}</Text>
    </>
  );
});
