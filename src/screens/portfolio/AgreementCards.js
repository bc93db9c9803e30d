import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Button, icons, Notice} from '../../components';
import {routes} from '../../constants/routes';
import {customerStrings as strings} from '../../constants/strings/customers';
import {isAgreementOpen} from '../../domain/ledger';
import {AgreementCard} from '../agreement/AgreementCard';

/** agreements has the open ones first. Closed ones wait behind a button, unless nothing else would show. */
export function AgreementCards({agreements}) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCount = isExpanded
    ? agreements.length
    : Math.max(agreements.filter(isAgreementOpen).length, 1);

  if (agreements.length === 0) {
    return <Notice icon={icons.sale} message={strings.noSalesMessage} />;
  }
  return (
    <>
      {agreements.slice(0, visibleCount).map(agreement => (
        <AgreementCard
          key={agreement.id}
          agreement={agreement}
          onPress={() =>
            navigation.navigate(routes.Agreement, {agreementId: agreement.id})
          }
        />
      ))}
      {agreements.length > visibleCount && (
        <Button
          label={strings.showClosed(agreements.length - visibleCount)}
          variant="link"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
