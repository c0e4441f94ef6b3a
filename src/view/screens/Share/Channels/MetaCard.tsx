import { countOf, formatDate, type MetaChannel } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MenuEntry, Notice, Pill, Text, ValueRow } from '../../../elements';
import { styles } from './ChannelsStyle';
import { LinkPrompt } from './LinkPrompt';
import { OutsideLink } from './OutsideLink';
import { CheckAgain, SyncFailure } from './Retry';
import { UnlinkButton } from './UnlinkButton';

interface MetaProps {
  meta: MetaChannel;
}

function StatusPill({ meta }: MetaProps): ReactElement {
  if (meta.failure || meta.items.failed > 0) {
    return <Pill dot tone="bad" label="Failed" />;
  }
  if (meta.needsBusiness) {
    return <Pill dot tone="waiting" label="Not ready" />;
  }
  return meta.catalogName === null || meta.items.waiting > 0 ? (
    <Pill dot tone="info" label="Syncing" />
  ) : (
    <Pill dot tone="good" label="Synced" />
  );
}

function NeedsBusiness({ meta }: MetaProps): ReactElement {
  return (
    <>
      <Notice
        tone="waiting"
        icon="info"
        title="Create a business portfolio"
        detail="Meta keeps catalogues in a business portfolio, and your account manages none. It is free. Make one, then check again."
      />
      <OutsideLink
        label="Open Meta Business"
        url="https://business.facebook.com/overview"
      />
      <CheckAgain channel="meta" busy={meta.working} />
    </>
  );
}

function Progress({ meta }: MetaProps): ReactElement {
  const { catalogName, expiresAt, items } = meta;
  return (
    <>
      <ValueRow label="Catalogue" value={catalogName ?? 'Being set up'} />
      <ValueRow label="Up to date" value={countOf(items.synced, 'item')} />
      {items.waiting > 0 && (
        <ValueRow label="On the way" value={countOf(items.waiting, 'item')} />
      )}
      {expiresAt && (
        <ValueRow label="Linked until" value={formatDate(expiresAt)} />
      )}
      {items.skipped > 0 && (
        <Text variant="caption">
          {countOf(items.skipped, 'item')} left out. Meta takes only products
          that are on sale and have a photo.
        </Text>
      )}
    </>
  );
}

function Linked({ meta }: MetaProps): ReactElement {
  const { failure, items } = meta;
  const failedItems = `${countOf(
    items.failed,
    'item',
  )} did not reach Meta. Your Catalogue says why.`;
  return (
    <>
      <ValueRow label="Status" value={<StatusPill meta={meta} />} />
      {(failure !== null || items.failed > 0) && (
        <SyncFailure channel="meta" reason={failure ?? failedItems} />
      )}
      {meta.needsBusiness ? (
        <NeedsBusiness meta={meta} />
      ) : (
        <Progress meta={meta} />
      )}
      <UnlinkButton channel="meta" />
    </>
  );
}

export function MetaCard({ meta }: MetaProps): ReactElement {
  return (
    <View role="group" aria-label="Instagram and Facebook">
      <MenuEntry
        icon="tag"
        title="Instagram and Facebook"
        detail="Your products, ready for ads"
      />
      <View style={styles.underRow}>
        {meta.link === 'linked' ? (
          <Linked meta={meta} />
        ) : (
          <>
            <Text variant="support">
              Rumfa keeps a catalogue in Meta’s Commerce Manager up to date, for
              ads that lead to your store. Meta does not offer Shops or product
              tags in Nigeria.
            </Text>
            <LinkPrompt channel="meta" link={meta.link} />
          </>
        )}
      </View>
    </View>
  );
}
