import { space, type Dispute, type Tone } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { Divider, SectionPanel } from '../Card';
import { Thumbnail } from '../Photo';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PhotoViewer } from './PhotoViewer';

const outcomeLooks: Record<Dispute['outcome'], { label: string; tone: Tone }> =
  {
    open: { label: 'Open', tone: 'bad' },
    released: { label: 'Settled for the seller', tone: 'neutral' },
    refunded: { label: 'Settled for the buyer', tone: 'neutral' },
  };

interface SideProps {
  whose: string;
  words: string | null;
  photos: string[];
}

function Side({ whose, words, photos }: SideProps): ReactElement {
  const [viewing, setViewing] = useState<number | null>(null);
  return (
    <View style={styles.side}>
      <Text variant="label">{whose} side</Text>
      {words ? (
        <Text typed selectable>
          {words}
        </Text>
      ) : (
        <Text color="grey">No answer yet</Text>
      )}
      {photos.length > 0 && (
        <View style={layout.wrap}>
          {photos.map((uri, index) => (
            <Touchable
              key={uri}
              aria-label={`${whose} photo ${index + 1}`}
              onPress={() => setViewing(index)}
            >
              <Thumbnail essential uri={uri} size={56} />
            </Touchable>
          ))}
        </View>
      )}
      {viewing !== null && (
        <PhotoViewer
          title={`${whose} photos`}
          uris={photos}
          first={viewing}
          onClose={() => setViewing(null)}
        />
      )}
    </View>
  );
}

interface DisputeCardProps {
  dispute: Dispute;
  viewer: 'buyer' | 'seller';
}

export function DisputeCard({
  dispute,
  viewer,
}: DisputeCardProps): ReactElement {
  return (
    <SectionPanel
      title="Dispute"
      right={<Pill dot {...outcomeLooks[dispute.outcome]} />}
    >
      <Side
        whose={viewer === 'buyer' ? 'Your' : "Buyer's"}
        words={dispute.reason}
        photos={dispute.buyerEvidence}
      />
      {(dispute.outcome === 'open' || dispute.sellerResponse !== null) && (
        <>
          <Divider />
          <Side
            whose={viewer === 'seller' ? 'Your' : "Seller's"}
            words={dispute.sellerResponse}
            photos={dispute.sellerEvidence}
          />
        </>
      )}
    </SectionPanel>
  );
}

const styles = StyleSheet.create({ side: { gap: space.sm } });
