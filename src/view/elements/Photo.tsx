import {
  colors,
  initialsOf,
  radii,
  sizedPhoto,
  type IconName,
  type PhotoSize,
} from '@rumfa/contract';
import {
  useCallback,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDevice } from '../../shared/context/ServicesContext';
import { Icon } from './Icon';
import { useLargeText } from './largeText';
import { Text } from './Text';

interface PhotoProps {
  /** A server address, or a photo picked or kept on the phone. */
  uri: string | null | undefined;
  quality: PhotoSize;
  /** Without one, the photo is decoration and is not spoken. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  /** Shown while there is no picture to show. */
  children?: ReactNode;
}

export function Photo({
  uri,
  quality,
  label,
  style,
  children,
}: PhotoProps): ReactElement {
  const { files } = useDevice();
  const [loadedUri, setLoadedUri] = useState<string>();
  const onLoad = useCallback(() => setLoadedUri(uri ?? undefined), [uri]);
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {(!uri || loadedUri !== uri) &&
        (children ?? <Icon name="image" size={28} color={colors.grey} />)}
      {uri ? (
        <Image
          source={{ uri: sizedPhoto(files.locate(uri), quality) }}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

interface SquareProps extends Pick<PhotoProps, 'uri'> {
  size: number;
}

interface ThumbnailProps extends SquareProps {
  icon?: IconName;
  /** Stays when text is large, where others give it their room. */
  essential?: boolean;
}

export function Thumbnail({
  uri,
  size,
  icon = 'image',
  essential,
}: ThumbnailProps): ReactElement | null {
  return useLargeText() && !essential ? null : (
    <Photo
      uri={uri}
      quality="thumb"
      style={[styles.thumbnail, { width: size, height: size }]}
    >
      <Icon name={icon} size={Math.min(28, size / 2)} color={colors.grey} />
    </Photo>
  );
}

/** A round logo, or the name's initials without one. */
export function Avatar({
  name,
  uri,
  size,
}: Partial<SquareProps> & { name: string; size: number }): ReactElement {
  const initials = initialsOf(name);
  return (
    <Photo
      uri={uri}
      quality="thumb"
      style={[styles.avatar, { width: size, height: size }]}
    >
      {initials ? (
        <Text
          typed
          weight="Bold"
          color="deepPink"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="stall" size={size * 0.45} color={colors.deepPink} />
      )}
    </Photo>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  thumbnail: { borderRadius: radii.control },
  avatar: { borderRadius: radii.pill, backgroundColor: colors.tint },
});
