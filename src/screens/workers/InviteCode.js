import {inviteStrings as strings} from '../../constants/strings/workers';
import {formatDate, getBusinessDate} from '../../domain/dates';
import {formatLogin} from '../../domain/login';
import {useStores} from '../../hooks/useStores';
import {CodeCard} from './CodeCard';

export function InviteCode({invite}) {
  const {firm} = useStores().session;
  const login = formatLogin(invite);
  const date = formatDate(getBusinessDate(invite.expiresAt));

  return (
    <CodeCard
      code={invite.code}
      instructions={strings.instructions(login, date)}
      shareMessage={strings.shareMessage(firm.name, invite.code, login, date)}
    />
  );
}
