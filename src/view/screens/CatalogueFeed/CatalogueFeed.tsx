import { countOf, type Channels } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChannels } from '../../../shared/services/channelService';
import {
  Button,
  Card,
  Notice,
  Pending,
  Screen,
  Text,
  layout,
  useCopy,
} from '../../elements';
import { OutsideLink } from '../Share/Channels';
import { styles } from './CatalogueFeedStyle';

const STEPS = [
  'Open Commerce Manager. Choose a catalogue, or create one for online products.',
  'Under Data sources, choose to add items from a data feed.',
  'Choose to use a URL, and paste your link. It needs no password.',
  'Set it to update hourly, pick NGN as the currency, and save.',
];

function FeedLink({ url, products }: Channels['feed']): ReactElement {
  const copy = useCopy('Feed link');
  return (
    <Card title="Your feed link">
      <Text variant="support">
        It lists {countOf(products, 'product')}, always at today’s price and
        stock. Meta reads it for your ads on Instagram and Facebook.
      </Text>
      <View style={styles.address}>
        <Text typed selectable variant="support" color="ink">
          {url}
        </Text>
      </View>
      <Button icon="copy" label="Copy feed link" onPress={() => copy(url)} />
    </Card>
  );
}

function Steps(): ReactElement {
  return (
    <Card title="Add it to Meta">
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.number}>
            <Text variant="caption" weight="Bold" color="deepPink">
              {index + 1}
            </Text>
          </View>
          <Text style={layout.fill}>{step}</Text>
        </View>
      ))}
      <OutsideLink
        label="Open Commerce Manager"
        url="https://business.facebook.com/commerce"
      />
    </Card>
  );
}

function Feed({ feed, meta }: Channels): ReactElement {
  return (
    <>
      {meta.catalogName !== null && (
        <Notice
          tone="info"
          detail="Meta is linked, so your products already sync. You need this feed only for another catalogue."
        />
      )}
      <FeedLink {...feed} />
      {feed.withoutPhoto > 0 && (
        <Notice
          tone="waiting"
          icon="camera"
          title={`${countOf(feed.withoutPhoto, 'product')} left out`}
          detail="Meta needs a photo of each product. Add them in your Catalogue."
        />
      )}
      <Steps />
      <Text variant="caption" centered>
        Meta does not offer Shops or product tags in Nigeria, and its catalogues
        do not take services.
      </Text>
    </>
  );
}

export function CatalogueFeedScreen(): ReactElement {
  const channels = useChannels();
  return (
    <Screen title="Catalogue feed">
      {channels.data ? (
        <Feed {...channels.data} />
      ) : (
        <Pending query={channels} />
      )}
    </Screen>
  );
}
