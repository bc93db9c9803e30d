import {
  Card,
  icons,
  IconTile,
  ListRow,
  Notice,
  SectionHeader,
  Sheet,
  showToast,
} from '../../components';
import {officeStrings} from '../../constants/strings/office';
import {inviteStrings as strings} from '../../constants/strings/workers';
import {formatShortDate, getBusinessDate} from '../../domain/dates';
import {formatLogin} from '../../domain/login';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';
import {OnlineButton} from '../shared/OnlineButton';
import {InviteCode} from './InviteCode';

export function PendingInvites({invites, onSelect}) {
  if (invites.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={strings.pending} />
      <Card isList>
        {invites.map(invite => (
          <ListRow
            key={invite.id}
            leading={<IconTile icon={icons.addUser} tone="indigo" />}
            title={formatLogin(invite)}
            subtitle={strings.pendingDetail(
              officeStrings.roles[invite.role],
              formatShortDate(getBusinessDate(invite.expiresAt)),
            )}
            hasChevron
            onPress={() => onSelect(invite)}
          />
        ))}
      </Card>
    </>
  );
}

export function InviteSheet({invite, onClose}) {
  const {workforce} = useStores().office;
  const revocation = useSubmit(async () => {
    await workforce.revokeInvite(invite.id);
    onClose();
    showToast(strings.revoked);
  });

  return (
    <Sheet isOpen title={strings.sheetTitle} onClose={onClose}>
      <InviteCode invite={invite} />
      <Notice tone="danger" message={revocation.errorMessage} />
      <OnlineButton
        variant="dangerSecondary"
        label={strings.revoke}
        isLoading={revocation.isSubmitting}
        onPress={revocation.submit}
      />
    </Sheet>
  );
}
