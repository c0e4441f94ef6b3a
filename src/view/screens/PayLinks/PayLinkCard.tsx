import { useNavigation } from '@react-navigation/native';
import {
  formatDateAndTime,
  type PayLink,
  type PayLinkStatus,
  type Tone,
} from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../../shared/redux/hooks';
import { describeLines } from '../../../shared/utils/describeLines';
import {
  Amount,
  Button,
  Card,
  Divider,
  IconButton,
  Pill,
  Text,
  layout,
  useLargeText,
} from '../../elements';
import { ProtectedMark } from '../../elements/order';
import { styles } from './PayLinksStyle';
import { useLinkSharing } from './useLinkSharing';

const looks: Record<PayLinkStatus, { label: string; tone: Tone }> = {
  open: { label: 'Not paid yet', tone: 'waiting' },
  paid: { label: 'Paid', tone: 'good' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
};

interface PayLinkCardProps {
  link: PayLink;
  onWithdraw(link: PayLink): void;
}

function OpenLinkButtons({ link, onWithdraw }: PayLinkCardProps): ReactElement {
  const sharing = useLinkSharing(link);
  const online = useOnline();
  return (
    <View style={styles.buttons}>
      <Button
        kind="good"
        size="small"
        label="WhatsApp"
        spokenLabel="Send on WhatsApp"
        onPress={sharing.whatsApp}
        style={[layout.grow, useLargeText() && layout.wholeLine]}
      />
      <IconButton
        kind="soft"
        icon="share"
        label="Share"
        onPress={sharing.sheet}
      />
      <IconButton
        kind="soft"
        icon="copy"
        label="Copy link"
        onPress={sharing.copy}
      />
      <IconButton
        kind="soft"
        icon="trash"
        label="Withdraw"
        disabled={!online}
        onPress={() => onWithdraw(link)}
      />
    </View>
  );
}

export const PayLinkCard = memo(
  ({ link, onWithdraw }: PayLinkCardProps): ReactElement => {
    const navigation = useNavigation();
    const { orderRef: ref, status } = link;
    const description = describeLines(link.lines);
    return (
      <View role="group" aria-label={description}>
        <Card>
          <View style={layout.lines}>
            <View style={layout.facing}>
              <Amount
                kobo={link.totalKobo}
                variant="header"
                color={status === 'withdrawn' ? 'grey' : 'ink'}
              />
              <Pill dot {...looks[status]} />
            </View>
            <View style={layout.wrap}>
              <Text variant="caption">{formatDateAndTime(link.createdAt)}</Text>
              {link.protected && status !== 'withdrawn' && <ProtectedMark />}
            </View>
          </View>
          <Text typed numberOfLines={3}>
            {description}
          </Text>
          {status !== 'withdrawn' && <Divider />}
          {status === 'open' && (
            <OpenLinkButtons link={link} onWithdraw={onWithdraw} />
          )}
          {ref && (
            <Button
              kind="outline"
              size="small"
              label={`See order ${ref}`}
              onPress={() => navigation.navigate('OrderDetail', { ref })}
            />
          )}
        </Card>
      </View>
    );
  },
);
