import { colors, radii, space } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useLargeText, Ornament } from './largeText';
import { Photo } from './Photo';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PhotoSlotsProps {
  uris: string[];
  max: number;
  /** Marks the first photo as the cover, and lets a tap choose another. */
  withCover?: boolean;
  onChange(uris: string[]): void;
}

export function PhotoSlots({
  uris,
  max,
  withCover,
  onChange,
}: PhotoSlotsProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const cell = [styles.cell, useLargeText() && styles.largeCell];
  const without = (uri: string): string[] =>
    uris.filter(other => other !== uri);
  return (
    <View style={styles.grid}>
      {uris.map((uri, index) => (
        <View key={uri} style={cell}>
          {withCover && index > 0 ? (
            <Touchable
              aria-label={`Make photo ${index + 1} the cover`}
              onPress={() => onChange([uri, ...without(uri)])}
            >
              <Photo uri={uri} quality="card" style={styles.slot} />
            </Touchable>
          ) : (
            <Photo
              uri={uri}
              quality="card"
              label={`Photo ${index + 1}`}
              style={styles.slot}
            />
          )}
          {withCover && index === 0 && (
            <View style={styles.cover}>
              <Pill label="Cover" tone="accent" />
            </View>
          )}
          <IconButton
            kind="ink"
            icon="close"
            label={`Remove photo ${index + 1}`}
            onPress={() => onChange(without(uri))}
            style={styles.remove}
          />
        </View>
      ))}
      {uris.length < max && (
        <View style={cell}>
          <Touchable
            onPress={() => setChoosing(true)}
            style={[styles.slot, styles.add]}
          >
            <Ornament>
              <Icon name="camera" size={24} color={colors.pink} />
            </Ornament>
            <Text variant="caption" weight="Bold" color="deepPink" centered>
              Add photo
            </Text>
            <Text variant="tiny" color="ink">
              {uris.length} of {max}
            </Text>
          </Touchable>
        </View>
      )}
      <PhotoSourceSheet
        visible={choosing}
        title="Add photos"
        limit={max - uris.length}
        onPicked={picked => onChange([...new Set([...uris, ...picked])])}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', maxWidth: 140, padding: space.xs },
  largeCell: { width: '50%' },
  slot: { aspectRatio: 1, borderRadius: radii.control },
  add: {
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.pink,
    backgroundColor: colors.wash,
  },
  cover: { position: 'absolute', left: space.sm, bottom: space.sm },
  remove: { position: 'absolute', top: 0, right: 0 },
});
