import { colors, type IconName } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../shared/context/ServicesContext';
import { Button, IconDisc, Text, layout } from '../../elements';
import { SignInFrame } from './SignInFrame';
import { styles } from './SignInStyle';

function Benefit({
  icon,
  children,
}: {
  icon: IconName;
  children: string;
}): ReactElement {
  return (
    <View style={layout.row}>
      <IconDisc
        name={icon}
        size={44}
        color={colors.lightPink}
        fill={colors.pinkGlass}
      />
      <Text color="white" style={layout.fill}>
        {children}
      </Text>
    </View>
  );
}

export function NotificationStep({ onDone }: { onDone(): void }): ReactElement {
  const { push } = useDevice();
  return (
    <SignInFrame
      step={3}
      icon="bell"
      title="Hear about each sale"
      line="You are signed in. Allow notifications, or look for the badge on Home instead."
    >
      <View style={styles.benefits}>
        <Benefit icon="wallet">Know when a buyer has paid</Benefit>
        <Benefit icon="chat">Reply when a chat needs you</Benefit>
      </View>
      <Button
        size="large"
        label="Turn on notifications"
        onPress={() => push.register().finally(onDone)}
      />
      <Button kind="plainOnDark" label="Not now" onPress={onDone} />
    </SignInFrame>
  );
}
