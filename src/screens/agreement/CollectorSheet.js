import {Avatar, SelectionSheet, showToast} from '../../components';
import {agreementStrings as strings} from '../../constants/strings/agreements';
import {searchByName} from '../../domain/search';
import {useActionRunner} from '../../hooks/useActionRunner';
import {useStores} from '../../hooks/useStores';

export function CollectorSheet({agreement, ...sheetProps}) {
  const {users, office} = useStores();
  const runAction = useActionRunner();

  async function assignCollector(user) {
    await office.corrections.reassignAgreements([agreement.id], user.id);
    showToast(strings.collectorChanged(user.name));
  }

  return (
    <SelectionSheet
      {...sheetProps}
      title={strings.changeCollector}
      searchPlaceholder={strings.searchCollectors}
      findItems={query => searchByName(users.active, query)}
      describeItem={user => ({
        leading: <Avatar name={user.name} />,
        title: user.name,
        subtitle:
          user.id === agreement.collectorId
            ? strings.currentCollector
            : undefined,
      })}
      onSelect={user => runAction(() => assignCollector(user))}
    />
  );
}
