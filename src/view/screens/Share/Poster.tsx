import { colors, type Store } from '@rumfa/contract';
import { memo, type ReactElement } from 'react';
import { View, type TextStyle } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Avatar, Text } from '../../elements';
import { styles } from './ShareStyle';

/** Height over width of A4 paper and its halves. */
export const PAPER_RATIO = Math.SQRT2;

const SHORT_NAME = 18;
const MIDDLING_NAME = 36;
const ONE_LINE_LINK = 34;

function nameSize({ length }: string): number {
  if (length <= SHORT_NAME) {
    return 7.5;
  }
  return length <= MIDDLING_NAME ? 6 : 4.6;
}

/** A long link breaks before its handle, never inside it. */
function printedLink(url: string): string {
  const link = url.replace(/^https?:\/\//, '');
  return link.length <= ONE_LINE_LINK ? link : link.replace(/[^/]+$/, '\n$&');
}

/** The stall poster, the same at any width: its sizes are hundredths of that. */
export const Poster = memo(
  ({ store, width }: { store: Store; width: number }): ReactElement => {
    const unit = width / 100;
    const sized = (size: number): TextStyle => ({
      fontSize: size * unit,
      lineHeight: size * unit * 1.3,
    });
    const fixed = { centered: true, allowFontScaling: false };
    return (
      <View style={[styles.poster, { width, height: width * PAPER_RATIO }]}>
        <View
          style={[
            styles.posterHead,
            { paddingHorizontal: 5 * unit, gap: 4 * unit },
          ]}
        >
          <Avatar name={store.name} uri={store.logoUrl} size={18 * unit} />
          <Text
            allowFontScaling={false}
            typed
            weight="Bold"
            numberOfLines={4}
            style={[styles.posterName, sized(nameSize(store.name))]}
          >
            {store.name}
          </Text>
        </View>
        <View style={[styles.posterBody, { paddingHorizontal: 4 * unit }]}>
          <View style={styles.posterCode}>
            <QRCode
              value={store.url}
              size={77 * unit}
              quietZone={9 * unit}
              color={colors.ink}
              ecl="Q"
            />
          </View>
          <Text {...fixed} typed weight="Medium" style={sized(4.6)}>
            {printedLink(store.url)}
          </Text>
        </View>
        <View style={[styles.posterFoot, { padding: 3 * unit }]}>
          <Text {...fixed} weight="Bold" color="white" style={sized(6.4)}>
            Scan to shop
          </Text>
          <Text {...fixed} color="white" style={sized(4.3)}>
            Pay by card or transfer with Rumfa
          </Text>
        </View>
      </View>
    );
  },
);
