// The entry of debug builds on a phone: the device's services, the local API and the fake store.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';

import { createHttpApi } from '@/api';
import { App } from '@/App';
import { createDeviceServices } from '@/services/device';

import { name as appName } from '../app.json';
import { createFakeBilling } from './fakes/billing';

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  api: createHttpApi('http://localhost:8000'),
  billing: createFakeBilling(deviceServices.clock),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
