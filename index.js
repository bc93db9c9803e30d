import {registerRootComponent} from 'expo';
import {App} from './src/App';
import {createDeviceServices} from './src/services/device';

const services = createDeviceServices(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => <App services={services} />);
