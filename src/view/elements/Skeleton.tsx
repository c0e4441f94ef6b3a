import { colors, radii, space } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { layout } from '../assets/styles/layout';
import { Card } from './Card';
import { Pulse } from './Motion';

export function Bone({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  return <View style={[styles.bone, { width, height }]} />;
}

/** Pulses the bones inside it; with none, four row cards. */
export function Skeleton({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label="Loading"
      style={layout.stack}
    >
      {children ??
        [1, 2, 3, 4].map(row => (
          <Card key={row} style={layout.row}>
            <Bone width={72} height={72} />
            <View style={styles.lines}>
              <Bone width="80%" />
              <Bone width="40%" />
              <Bone width={110} height={24} />
            </View>
          </Card>
        ))}
    </Pulse>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: radii.tag, backgroundColor: colors.line },
  lines: { flex: 1, gap: space.sm },
});
