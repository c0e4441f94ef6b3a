import 'react-native-gesture-handler';
import { AppRegistry } from 'react-native';
import { name, serverUrl } from './app.json';
import { App } from './src/App';
import { createPhoneDevice } from './src/shared/device/phone';

const device = createPhoneDevice(serverUrl);

function Rumfa() {
  return <App device={device} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(name, () => Rumfa);
