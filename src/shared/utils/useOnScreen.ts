import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while another screen, another app or the lock screen covers this one. */
export function useOnScreen(): boolean {
  const appState = useSyncExternalStore(subscribe, () => AppState.currentState);
  return useIsFocused() && appState === 'active';
}
