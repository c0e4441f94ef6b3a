import {
  formatNaira,
  purchaseFacts,
  receiptFacts,
  totalOf,
  type Fact,
  type Purchase,
  type Tone,
} from '@rumfa/contract';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../../shared/context/ServicesContext';
import { problemOf } from '../../../shared/services/apiError';
import {
  Button,
  Card,
  Divider,
  Logo,
  Notice,
  Sheet,
  Text,
  layout,
} from '../../elements';
import { Facts } from '../../elements/buyer';
import { TotalRow } from '../../elements/order';
import type { PurchaseSheetProps } from './purchaseProps';
import { styles } from './PurchaseStyle';

const IMAGE_SCALE = 2;

const outcomes = {
  saved: { tone: 'good', detail: 'Saved to your photos' },
  denied: {
    tone: 'waiting',
    detail:
      'Rumfa may not add to your photos. Allow it in your phone’s settings, or share the receipt.',
  },
} as const;

function lineFacts({ lines }: Purchase): Fact[] {
  return lines.map(line => [
    line.kind === 'delivery'
      ? line.nameSnapshot
      : `${line.qty} × ${line.nameSnapshot}`,
    formatNaira(totalOf([line])),
  ]);
}

function receiptText(purchase: Purchase, paidAt: string): string {
  const total: Fact = ['Total paid', formatNaira(purchase.totalKobo)];
  const parts = [
    receiptFacts(purchase, paidAt),
    [...lineFacts(purchase), total],
    purchaseFacts(purchase),
  ];
  const paragraphs = parts.map(facts =>
    facts.map(fact => fact.join(': ')).join('\n'),
  );
  return ['Rumfa receipt', ...paragraphs].join('\n\n');
}

/** Leaves the order's link out, since a receipt may be shown to the seller. */
export function ReceiptSheet({
  purchase,
  paidAt,
  visible,
  onClose,
}: Omit<PurchaseSheetProps, 'buyerToken'> & { paidAt: string }): ReactElement {
  const device = useDevice();
  const paper = useRef<View>(null);
  const size = useRef({ width: 0, height: 0 });
  const [outcome, setOutcome] = useState<{ tone: Tone; detail: string }>();
  const fail = (error: unknown): void =>
    setOutcome({ tone: 'bad', detail: problemOf(error).message });

  async function save(): Promise<void> {
    if (paper.current) {
      const uri = await device.captureView(paper.current, size.current);
      setOutcome(outcomes[await device.saveToCameraRoll(uri)]);
    }
  }

  const footer = (
    <>
      {outcome && <Notice {...outcome} />}
      <View style={layout.row}>
        <Button
          kind="outline"
          label="Save image"
          onPress={() => save().catch(fail)}
          style={layout.fill}
        />
        <Button
          label="Share"
          onPress={() =>
            device.share.sheet(receiptText(purchase, paidAt)).catch(fail)
          }
          style={layout.fill}
        />
      </View>
    </>
  );

  return (
    <Sheet
      visible={visible}
      title="Receipt"
      footer={footer}
      onClose={() => {
        setOutcome(undefined);
        onClose();
      }}
    >
      <View
        ref={paper}
        collapsable={false}
        style={styles.receipt}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => {
          size.current = {
            width: Math.round(width * IMAGE_SCALE),
            height: Math.round(height * IMAGE_SCALE),
          };
        }}
      >
        <Card>
          <View style={layout.row}>
            <Logo size={32} />
            <Text variant="cardTitle">Rumfa receipt</Text>
          </View>
          <Facts rows={receiptFacts(purchase, paidAt)} />
          <Divider />
          <Facts rows={lineFacts(purchase)} />
          <TotalRow label="Total paid" kobo={purchase.totalKobo} />
          <Divider />
          <Facts rows={purchaseFacts(purchase)} />
        </Card>
      </View>
    </Sheet>
  );
}
