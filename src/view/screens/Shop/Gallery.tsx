import type { ShopItem } from '@rumfa/contract';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Photo, Touchable, layout } from '../../elements';
import { PhotoViewer } from '../../elements/order/PhotoViewer';
import { styles } from './ShopStyle';

export function Gallery({
  item: { photos },
}: {
  item: ShopItem;
}): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [current, setCurrent] = useState(0);
  const [enlarged, setEnlarged] = useState<number | null>(null);
  return (
    <>
      <View
        style={styles.gallery}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={100}
          onScroll={({ nativeEvent }) =>
            setCurrent(Math.round(nativeEvent.contentOffset.x / width))
          }
        >
          {photos.map((uri, index) => (
            <Touchable
              key={index}
              aria-label={`Enlarge photo ${index + 1} of ${photos.length}`}
              onPress={() => setEnlarged(index)}
              style={{ width, height }}
            >
              {/* Data is dear, so a photo loads only once it is next in line. */}
              <Photo
                uri={index <= current + 1 ? uri : null}
                quality="card"
                style={layout.fill}
              />
            </Touchable>
          ))}
        </ScrollView>
      </View>
      {photos.length > 1 && (
        <View style={styles.dots}>
          {photos.map((_uri, index) => (
            <View
              key={index}
              style={[styles.dot, index === current && styles.currentDot]}
            />
          ))}
        </View>
      )}
      {enlarged !== null && (
        <PhotoViewer
          title="Photos"
          uris={photos}
          first={enlarged}
          onClose={() => setEnlarged(null)}
        />
      )}
    </>
  );
}
