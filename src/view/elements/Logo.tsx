import type { ReactElement } from 'react';
import { View } from 'react-native';
import Stall from '../assets/images/logo.svg';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View accessible role="img" aria-label="Rumfa">
      <Stall width={size} height={size} />
    </View>
  );
}
