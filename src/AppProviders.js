import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ToastHost} from './components';
import {tw} from './constants/theme';
import {ServicesContext} from './hooks/useServices';
import {StoresContext} from './hooks/useStores';
import {RecoveryScreen} from './screens/startup/RecoveryScreen';

/** The stores live outside the error boundary, so that a crash neither stops syncing nor loses a record. */
export function AppProviders({root, services, children}) {
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-page`}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <ServicesContext value={services}>
          <StoresContext value={root}>
            <ErrorBoundary FallbackComponent={RecoveryScreen}>
              {children}
            </ErrorBoundary>
          </StoresContext>
        </ServicesContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
