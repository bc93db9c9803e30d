import {ErrorBoundary} from 'react-error-boundary';
import {RecoveryScreen} from '../screens/startup/RecoveryScreen';

/** Contains a crash to one screen, so that a form open beneath it keeps its values. */
export function ScreenBoundary({navigation, children}) {
  return (
    <ErrorBoundary
      fallbackRender={props => (
        <RecoveryScreen
          {...props}
          onBack={navigation.canGoBack() ? navigation.goBack : undefined}
        />
      )}>
      {children}
    </ErrorBoundary>
  );
}
