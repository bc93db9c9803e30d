import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {View} from 'react-native';
import {Row, Text} from '../../components';
import {tw} from '../../constants/theme';
import {formatPhone} from '../../domain/phone';
import {useStores} from '../../hooks/useStores';
import {CustomerPhoto} from '../customers/CustomerPhoto';
import {CallButton} from '../shared/CallButton';

function getNameVariant({length}) {
  if (length <= 14) {
    return 'title';
  }
  return length <= 20 ? 'figure' : 'section';
}

export const CustomerHeader = observer(function CustomerHeader({customer}) {
  const {photos} = useStores();
  const {fullName, phone, addressText} = customer;

  useEffect(() => {
    photos.load(customer);
  }, [photos, customer]);

  return (
    <Row>
      <CustomerPhoto name={fullName} uri={photos.getUri(customer)} />
      <View style={tw`flex-1`}>
        <Text variant={getNameVariant(fullName)}>{fullName}</Text>
        <Text variant="secondary">{formatPhone(phone)}</Text>
        {Boolean(addressText) && (
          <Text variant="secondary" numberOfLines={2}>
            {addressText}
          </Text>
        )}
      </View>
      <CallButton customer={customer} />
    </Row>
  );
});
