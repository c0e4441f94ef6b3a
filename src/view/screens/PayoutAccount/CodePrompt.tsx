import type { BankAccount } from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSellerContact } from '../../../shared/utils/useSellerContact';
import { Card, Notice, Text } from '../../elements';

export function CodePrompt({
  account,
  children,
}: {
  account: BankAccount;
  children: ReactNode;
}): ReactElement {
  const contact = useSellerContact();
  return (
    <>
      <Card>
        <Text variant="header" role="heading" centered>
          Enter your code
        </Text>
        <View accessible>
          <Text color="grey" centered>
            We sent six digits to
          </Text>
          <Text typed weight="Bold" color="deepPink" centered>
            {contact}
          </Text>
        </View>
        {children}
      </Card>
      <Notice
        tone="waiting"
        title="Payouts will pause for 24 hours"
        detail={`After that they go to account ${account.accountNumber}.`}
      />
    </>
  );
}
