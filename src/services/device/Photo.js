import {Image} from 'expo-image';

/** @param {{uri: string, style?: object, accessibilityLabel?: string}} props */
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
