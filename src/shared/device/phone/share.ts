import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import { Linking, Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import type { Sharing } from '..';

type WhatsApp = Social.Whatsapp | Social.Whatsappbusiness;

const androidPackages: [string, WhatsApp][] = [
  ['com.whatsapp.w4b', Social.Whatsappbusiness],
  ['com.whatsapp', Social.Whatsapp],
];

async function installedWhatsApp(): Promise<WhatsApp | null> {
  if (Platform.OS === 'ios') {
    return (await Linking.canOpenURL('whatsapp://send'))
      ? Social.Whatsapp
      : null;
  }
  for (const [name, social] of androidPackages) {
    if ((await Share.isPackageInstalled(name)).isInstalled) {
      return social;
    }
  }
  return null;
}

export const share: Sharing = {
  async whatsApp(message) {
    const social = await installedWhatsApp();
    await (social
      ? Share.shareSingle({ social, message })
      : share.sheet(message));
  },
  async sheet(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async file({ name, type, bytes }) {
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, fromByteArray(new Uint8Array(bytes)), 'base64');
    await Share.open({ url: `file://${path}`, type, failOnCancel: false });
  },
};
