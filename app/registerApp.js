import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {runBackgroundSync} from './src/services/backgroundSync';

/**
 * Registers the root component and the background task, which sends the outbox
 * and shows new notifications while no component is mounted.
 *
 * @param {import('./src/services/deviceServices').Device} device
 */
export function registerApp(device) {
  const Root = () => <App device={device} />;
  AppRegistry.registerComponent(appName, () => Root);
  device.background.registerTask(() => runBackgroundSync(device));
}
