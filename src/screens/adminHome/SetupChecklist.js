import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {
  Badge,
  Card,
  icons,
  IconTile,
  ListRow,
  SectionHeader,
} from '../../components';
import {routes} from '../../constants/routes';
import {adminHomeStrings as strings} from '../../constants/strings/adminHome';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';

const {checklist} = strings;

export const SetupChecklist = observer(function SetupChecklist() {
  const navigation = useNavigation();
  const {office, products, users} = useStores();
  const invites = useQuery(office.workforce.getInvitesQuery());
  const steps = [
    {
      ...checklist.product,
      icon: icons.product,
      route: routes.ProductForm,
      isDone: products.all.length > 0,
    },
    {
      ...checklist.worker,
      icon: icons.addUser,
      route: routes.Invite,
      isDone: users.all.length > 1 || invites.data?.items.length > 0,
    },
    {...checklist.sale, icon: icons.upload, route: routes.Import},
  ];
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <>
      <SectionHeader
        title={checklist.title}
        detail={checklist.progress(doneCount, steps.length)}
      />
      <Card isList>
        {steps.map(({title, subtitle, icon, route, isDone}) => (
          <ListRow
            key={route}
            title={title}
            subtitle={subtitle}
            leading={
              <IconTile
                icon={isDone ? icons.success : icon}
                tone={isDone ? 'success' : 'info'}
              />
            }
            value={isDone && <Badge label={checklist.done} tone="success" />}
            hasChevron={!isDone}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
    </>
  );
});
