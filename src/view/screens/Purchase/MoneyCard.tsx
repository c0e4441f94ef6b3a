import {
  isHeadlineRefund,
  purchaseIcon,
  tones,
  type BuyerRefund,
} from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import {
  Button,
  Card,
  IconDisc,
  Notice,
  Text,
  useOpenLink,
} from '../../elements';
import { StatusPill } from '../../elements/order';
import type { OpensSheets } from './purchaseProps';
import { styles } from './PurchaseStyle';

function Refund({
  purchase,
  refund,
  onOpen,
}: OpensSheets & { refund: BuyerRefund }): ReactElement {
  const { tone, title, detail, status, claimUrl } = refund;
  const openLink = useOpenLink();
  const online = useOnline();
  return (
    <>
      {!isHeadlineRefund(purchase, refund) && (
        <Notice icon="refund" {...{ tone, title, detail }} />
      )}
      {status === 'needs_account' && (
        <Button
          label="Give your bank details"
          disabled={!online}
          onPress={() => onOpen('giveRefundAccount')}
        />
      )}
      {status === 'claimable' && claimUrl !== null && (
        <Button
          label="Claim your refund"
          disabled={!online}
          onPress={() => openLink(claimUrl)}
        />
      )}
    </>
  );
}

/** Where the money is, and what happens next. */
export function MoneyCard(props: OpensSheets): ReactElement {
  const { purchase } = props;
  const { tone, title, detail } = purchase.money;
  return (
    <Card>
      <View
        role="group"
        aria-label="Summary"
        aria-live="polite"
        style={styles.headline}
      >
        <IconDisc
          name={purchaseIcon(purchase)}
          size={64}
          color={tones[tone].icon}
          fill={tones[tone].fill}
        />
        <Text variant="header" role="heading" centered typed>
          {title}
        </Text>
        <Text variant="support" centered typed>
          {detail}
        </Text>
        <View style={styles.status}>
          <StatusPill order={purchase} />
        </View>
      </View>
      {purchase.refunds.map(refund => (
        <Refund key={refund.id} {...props} refund={refund} />
      ))}
    </Card>
  );
}
