import 'react-native-get-random-values';
import './global.css';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createDeviceServices } from '@/config/device-services';
import { App } from './App';
import { name as appName } from './app.json';

// Created at module scope, so that the notification handlers exist before any component mounts.
const services = createDeviceServices();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
