import { colors, type PayLink } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconDisc, layout, Screen, Text } from '../../elements';
import { OrderBill } from '../../elements/order';
import { useLinkSharing } from '../PayLinks/useLinkSharing';
import { styles } from './NewPayLinkStyle';

export function LinkReady({ link }: { link: PayLink }): ReactElement {
  const sharing = useLinkSharing(link);
  return (
    <Screen
      title="Pay link"
      footer={
        <>
          <Button
            kind="good"
            icon="chat"
            label="Send on WhatsApp"
            onPress={sharing.whatsApp}
          />
          <View style={layout.wrap}>
            <Button
              kind="outline"
              icon="share"
              label="Share"
              onPress={sharing.sheet}
              style={layout.grow}
            />
            <Button
              kind="outline"
              icon="copy"
              label="Copy link"
              onPress={sharing.copy}
              style={layout.grow}
            />
          </View>
        </>
      }
    >
      <View style={styles.ready}>
        <IconDisc
          name="check"
          size={72}
          color={colors.white}
          fill={colors.green}
        />
        <Text variant="total" role="heading" centered>
          Your link is ready
        </Text>
        <Text color="grey" centered>
          It can be paid once. Until then, you can withdraw it from Pay links.
        </Text>
      </View>
      <Text
        typed
        selectable
        centered
        variant="support"
        color="deepPink"
        style={styles.address}
      >
        {link.url}
      </Text>
      <OrderBill order={link} />
    </Screen>
  );
}
