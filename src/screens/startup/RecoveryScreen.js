import {ErrorState, Screen} from '../../components';
import {appStrings} from '../../constants/strings/app';
import {tw} from '../../constants/theme';

export function RecoveryScreen({resetErrorBoundary, onBack}) {
  return (
    <Screen onBack={onBack} style={tw`justify-center`}>
      <ErrorState
        title={appStrings.crashTitle}
        message={appStrings.crashMessage}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}
