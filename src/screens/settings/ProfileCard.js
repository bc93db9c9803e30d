import {observer} from 'mobx-react-lite';
import {Avatar, Card, DetailLine, ListRow} from '../../components';
import {officeStrings} from '../../constants/strings/office';
import {useStores} from '../../hooks/useStores';

export const ProfileCard = observer(function ProfileCard({onPress}) {
  const {user, firm} = useStores().session;

  return (
    <Card isList>
      <ListRow
        leading={<Avatar name={user.name} size={48} tone="info" />}
        title={user.name}
        subtitle={
          <DetailLine parts={[officeStrings.roles[user.role], firm.name]} />
        }
        hasChevron
        onPress={onPress}
      />
    </Card>
  );
});
