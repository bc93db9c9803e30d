import {View} from 'react-native';
import {tw} from '../../constants/theme';
import {Text} from '../Text';

/** The label above a control, and its error or hint below. */
export function FieldFrame({label, hint, error, style, children}) {
  return (
    <View style={[tw`gap-1.5`, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error) && (
        <Text
          variant="secondary"
          color="danger"
          role="alert"
          aria-live="polite">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
