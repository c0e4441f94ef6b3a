import { space } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { Button, type ButtonProps } from '../Button';
import { Amount, Text } from '../Text';

interface TotalBarProps {
  totalKobo: number;
  feeToCome: boolean;
  action: ButtonProps;
}

export function TotalBar({
  totalKobo,
  feeToCome,
  action,
}: TotalBarProps): ReactElement {
  return (
    <View style={[layout.wrap, styles.bar]}>
      <View accessible role="group" aria-live="polite">
        <Text variant="caption">
          {feeToCome ? 'Total before delivery' : 'Total'}
        </Text>
        <Amount kobo={totalKobo} variant="total" color="deepPink" />
      </View>
      <Button {...action} style={layout.grow} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { columnGap: space.lg } });
