import { useDrawerStatus } from '@react-navigation/drawer';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../view/assets/styles/layout';

declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
  }
}

/** The open drawer hides the screen from screen readers, but not from a browser's Tab key. */
export function BehindDrawer({ children }: PropsWithChildren): ReactElement {
  return (
    <View inert={useDrawerStatus() === 'open'} style={layout.fill}>
      {children}
    </View>
  );
}
