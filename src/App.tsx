import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppNavigation } from './navigation/AppNavigation';
import { ServicesContext } from './shared/context/ServicesContext';
import type { Device } from './shared/device';
import { createRuntime } from './shared/redux/store';
import { EditOutcomeToasts } from './view/elements/EditOutcomeToasts';
import { LayerRoot } from './view/elements/Layer';

interface AppProps {
  device: Device;
  serverUrl: string;
}

export function App({ device, serverUrl }: AppProps): ReactElement {
  const [{ store, services, start }] = useState(() =>
    createRuntime(device, serverUrl),
  );
  useEffect(start, [start]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <RootSiblingParent>
                <StatusBar barStyle="light-content" />
                <LayerRoot>
                  <AppNavigation />
                </LayerRoot>
                <EditOutcomeToasts />
              </RootSiblingParent>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </SafeAreaProvider>
  );
}
