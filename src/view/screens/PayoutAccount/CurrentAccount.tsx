import { formatDateAndTime } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMyStore } from '../../../shared/redux/hooks';
import { useSellerContact } from '../../../shared/utils/useSellerContact';
import {
  Button,
  Card,
  IconTile,
  MenuGroup,
  MenuEntry,
  Notice,
  Screen,
  Section,
  Text,
  layout,
} from '../../elements';
import { styles } from './PayoutAccountStyle';

export function CurrentAccount({
  onChange,
}: {
  onChange(): void;
}): ReactElement {
  const { accountName, accountNumber, bankName, payoutsPausedUntil } =
    useMyStore();
  const contact = useSellerContact();
  return (
    <Screen
      title="Payout account"
      footer={<Button label="Change account" onPress={onChange} />}
    >
      {payoutsPausedUntil && (
        <Notice
          tone="waiting"
          title="Payouts are paused"
          detail={`Your account was changed, so payouts start again on ${formatDateAndTime(
            payoutsPausedUntil,
          )}.`}
        />
      )}
      <Section label="Where we pay you">
        <Card style={[layout.row, styles.record]}>
          <View style={styles.stripe} />
          <IconTile name="bank" />
          <View accessible style={layout.fill}>
            <Text variant="cardTitle" typed>
              {accountName}
            </Text>
            <Text variant="support" typed>
              {bankName}
            </Text>
            <Text variant="support" typed>
              {accountNumber}
            </Text>
          </View>
        </Card>
      </Section>
      <MenuGroup label="If you change it">
        <MenuEntry
          icon="lock"
          tone="info"
          title="We check that it is you"
          detail={`${contact} gets a fresh code.`}
        />
        <MenuEntry
          icon="clock"
          tone="waiting"
          title="Payouts pause for 24 hours"
          detail="That gives you a day to undo a change that someone else made. You keep selling, and your money waits for you."
        />
      </MenuGroup>
    </Screen>
  );
}
