import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { Linking } from 'react-native';
import type { Device, Links } from '..';
import { documents } from './documents';
import { files } from './files';
import { keychain } from './keychain';
import { captureView, photos, saveToCameraRoll } from './pictures';
import { createLocalPush } from './push';
import { share } from './share';

const links: Links = {
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  initial: () => Linking.getInitialURL(),
  onIncoming(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};

export function createPhoneDevice(serverUrl: string): Device {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: async response => response.ok,
  });
  return {
    captureView,
    documents,
    files,
    keychain,
    links,
    photos,
    saveToCameraRoll,
    share,
    push: createLocalPush(),
    storage: createAsyncStorage('rumfa'),
    copyText: text => Clipboard.setString(text),
    onConnectivityChange: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        // Null means not yet known.
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
