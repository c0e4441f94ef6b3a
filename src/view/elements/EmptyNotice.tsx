import { space, type IconName } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { IconDisc } from './Icon';
import { Ornament } from './largeText';
import { Text } from './Text';

export interface EmptyNoticeProps {
  icon: IconName;
  title: string;
  detail: string;
  action?: ButtonProps;
}

export function EmptyNotice({
  icon,
  title,
  detail,
  action,
}: EmptyNoticeProps): ReactElement {
  return (
    <View style={styles.block}>
      <Ornament>
        <IconDisc name={icon} />
      </Ornament>
      <View style={styles.words}>
        <Text variant="header" role="heading" centered>
          {title}
        </Text>
        <Text color="grey" centered>
          {detail}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    paddingVertical: space.section,
  },
  words: { gap: space.sm, maxWidth: '100%' },
  action: { minWidth: 180 },
});
