import {Avatar, IconTile, icons} from '../../components';
import {customerStrings} from '../../constants/strings/customers';
import {tw} from '../../constants/theme';
import {useServices} from '../../hooks/useServices';

const PHOTO_SIZE = 64;

export function CustomerPhoto({name, uri}) {
  const {Photo} = useServices();

  if (uri) {
    return (
      <Photo
        uri={uri}
        accessibilityLabel={customerStrings.photoOf(name)}
        style={[tw`rounded-full`, {width: PHOTO_SIZE, height: PHOTO_SIZE}]}
      />
    );
  }
  return name.trim() ? (
    <Avatar name={name} size={PHOTO_SIZE} />
  ) : (
    <IconTile
      icon={icons.user}
      tone="info"
      size={PHOTO_SIZE}
      style={tw`rounded-full`}
    />
  );
}
