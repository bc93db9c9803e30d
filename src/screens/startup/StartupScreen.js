import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {ErrorState, Logo, Screen} from '../../components';
import {appStrings} from '../../constants/strings/app';
import {tw} from '../../constants/theme';
import {getErrorMessage} from '../../hooks/getErrorMessage';
import {useStores} from '../../hooks/useStores';

export const StartupScreen = observer(function StartupScreen() {
  const root = useStores();
  const {status, error} = root.session;

  if (status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={appStrings.starting}
        style={tw`flex-1 items-center justify-center`}>
        <Logo size={96} />
      </View>
    );
  }

  const isAppOutdated = error?.code === 'unsupported_store_version';
  return (
    <Screen style={tw`justify-center`}>
      <ErrorState
        title={appStrings.startErrorTitle}
        message={
          isAppOutdated ? getErrorMessage(error) : appStrings.startErrorMessage
        }
        onRetry={() => root.start()}
      />
    </Screen>
  );
});
