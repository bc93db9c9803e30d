import {useEffect, useState} from 'react';
import {AppProviders} from './AppProviders';
import {RootStore} from './models/RootStore';
import {RootNavigator} from './navigation/RootNavigator';

export function App({services}) {
  const [root] = useState(() => new RootStore(services));

  useEffect(() => {
    root.start();
    return () => {
      root.stop();
    };
  }, [root]);

  return (
    <AppProviders root={root} services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
