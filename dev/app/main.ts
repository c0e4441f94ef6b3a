import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { connectControlPanel } from './controlPanel';
import { browserDevice } from './device';

// On by default on phones. It takes covered screens out of the focus order.
enableScreens();
connectControlPanel();

AppRegistry.registerComponent('Rumfa', () => App);
AppRegistry.runApplication('Rumfa', {
  rootTag: document.getElementById('root'),
  initialProps: { device: browserDevice, serverUrl: window.serverUrl },
});
