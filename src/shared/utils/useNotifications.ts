import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/ServicesContext';
import type { Permission } from '../device';

export function useNotifications(): {
  off: boolean;
  turnOn(): Promise<void>;
} {
  const { links, push } = useDevice();
  const [permission, setPermission] = useState<Permission>();

  useFocusEffect(
    useCallback(() => {
      const check = (): Promise<void> => push.permission().then(setPermission);
      const returning = AppState.addEventListener('change', check);
      void check();
      return () => returning.remove();
    }, [push]),
  );

  async function turnOn(): Promise<void> {
    const granted = (await push.register()) !== null;
    setPermission(granted ? 'granted' : 'denied');
    // Once refused, the phone stops asking, and only its settings can allow them.
    if (!granted && permission === 'denied') {
      await links.openSettings();
    }
  }

  return { off: permission !== undefined && permission !== 'granted', turnOn };
}
