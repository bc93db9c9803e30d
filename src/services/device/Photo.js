import {Image} from 'expo-image';

export function Photo({uri, style, accessibilityLabel}) {
  return (
    <Image
      source={{uri}}
      style={style}
      accessible={Boolean(accessibilityLabel)}
      accessibilityLabel={accessibilityLabel}
      // A disk cache would keep customers' photos after a sign-out.
      cachePolicy="memory"
      recyclingKey={uri}
    />
  );
}
