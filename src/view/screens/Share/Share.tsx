import { colors } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { useDevice } from '../../../shared/context/ServicesContext';
import { useMyStore } from '../../../shared/redux/hooks';
import {
  Backdrop,
  ConfirmSheet,
  FadeUp,
  Screen,
  toast,
  useCopy,
} from '../../elements';
import { StandingNotice } from '../../elements/store';
import { ChannelsSection } from './Channels';
import { Poster } from './Poster';
import { styles } from './ShareStyle';
import { ShareTile } from './ShareTile';
import { usePosterImage } from './usePosterImage';

const CARD_WIDTH = 264;

export function ShareScreen(): ReactElement {
  const store = useMyStore();
  const { share, links } = useDevice();
  const copy = useCopy();
  const [denied, setDenied] = useState(false);
  const poster = usePosterImage(store, () => setDenied(true));
  const invitation = `Shop at ${store.name}. See what we have and order here: ${store.url}`;

  const stage = (
    <Backdrop style={styles.stage}>
      {poster.original}
      <FadeUp
        accessible
        role="img"
        aria-label={`QR code for ${store.url}`}
        style={styles.card}
      >
        <Poster store={store} width={CARD_WIDTH} />
      </FadeUp>
      <FadeUp order={1} style={styles.tiles}>
        <ShareTile
          icon="chat"
          label="WhatsApp"
          fill={colors.whatsApp}
          onPress={() => share.whatsApp(invitation).catch(toast.failed)}
        />
        <ShareTile
          icon="copy"
          label="Copy link"
          onPress={() => copy(store.url)}
        />
        <ShareTile
          icon="download"
          label="Save QR"
          busy={poster.saving}
          onPress={poster.save}
        />
        <ShareTile
          icon="share"
          label="More apps"
          onPress={() => share.sheet(invitation).catch(toast.failed)}
        />
      </FadeUp>
    </Backdrop>
  );

  return (
    <Screen title="Share" hero={stage}>
      <StandingNotice />
      <ChannelsSection />
      <ConfirmSheet
        visible={denied}
        title="Photo access is off"
        message="Rumfa needs it to save your QR code. Allow it in your phone’s settings, then tap Save QR again. You can still share or copy your link."
        confirmLabel="Settings"
        onConfirm={links.openSettings}
        onClose={() => setDenied(false)}
      />
    </Screen>
  );
}
