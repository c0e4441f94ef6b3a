import { colors, space } from '@rumfa/contract';
import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../assets/styles/layout';
import { IconButton } from '../IconButton';
import { Layer } from '../Layer';
import { Text } from '../Text';

function WholePhoto({
  uri,
  label,
}: {
  uri: string;
  label: string;
}): ReactElement {
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  const onLoad = useCallback(() => setState('shown'), []);
  const onError = useCallback(() => setState('failed'), []);
  return (
    <View style={styles.stage}>
      {state === 'loading' && (
        <ActivityIndicator aria-label="Loading" color={colors.lightPink} />
      )}
      {state === 'failed' ? (
        <Text color="muted" centered>
          This photo did not load. Check your connection.
        </Text>
      ) : (
        <Image
          accessible
          source={{ uri }}
          aria-label={label}
          resizeMode="contain"
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface PhotoViewerProps {
  title: string;
  uris: string[];
  first: number;
  onClose(): void;
}

export function PhotoViewer({
  title,
  uris,
  first,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const uri = uris[index];
  const place = `${index + 1} of ${uris.length}`;
  return (
    <Layer aria-label={title} onRequestClose={onClose}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={[layout.row, styles.bar]}>
          <Text
            variant="header"
            color="white"
            role="heading"
            style={layout.fill}
          >
            {title}
          </Text>
          <IconButton
            kind="glass"
            icon="close"
            label="Close"
            onPress={onClose}
          />
        </View>
        {uri !== undefined && (
          <WholePhoto key={uri} uri={uri} label={`Photo ${place}`} />
        )}
        {uris.length > 1 && (
          <View style={[layout.row, styles.bar]}>
            <IconButton
              kind="glass"
              icon="back"
              label="Previous photo"
              onPress={() => setIndex((index || uris.length) - 1)}
            />
            <Text
              color="white"
              centered
              accessibilityLiveRegion="polite"
              style={layout.fill}
            >
              {place}
            </Text>
            <IconButton
              kind="glass"
              icon="forward"
              label="Next photo"
              onPress={() => setIndex((index + 1) % uris.length)}
            />
          </View>
        )}
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.night },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md },
  stage: { flex: 1, justifyContent: 'center', padding: space.section },
});
