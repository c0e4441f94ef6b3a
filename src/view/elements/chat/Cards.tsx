import { StackActions, useNavigation } from '@react-navigation/native';
import {
  colors,
  radii,
  space,
  type ItemCard as SentItem,
  type OwnLink,
} from '@rumfa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { destinationOfLink } from '../../../navigation/destinations';
import { useServices } from '../../../shared/context/ServicesContext';
import { layout } from '../../assets/styles/layout';
import { useOpenLink } from '../handOffs';
import { Icon, IconTile } from '../Icon';
import { Thumbnail } from '../Photo';
import { Amount, Text } from '../Text';
import { Touchable } from '../Touchable';

interface FrameProps {
  picture: ReactNode;
  onPress(): void;
  children: ReactNode;
}

function Frame({ picture, onPress, children }: FrameProps): ReactElement {
  return (
    <Touchable role="link" onPress={onPress} style={styles.card}>
      {picture}
      <View style={layout.fill}>{children}</View>
      <Icon name="forward" size={16} color={colors.grey} />
    </Touchable>
  );
}

export function ItemCard({
  item,
  handle,
}: {
  item: SentItem;
  handle: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Frame
      picture={<Thumbnail uri={item.photoUrl} size={42} />}
      onPress={() => navigation.navigate('Shop', { handle, itemId: item.id })}
    >
      <Text variant="support" color="ink" typed numberOfLines={2}>
        {item.name}
      </Text>
      <Amount kobo={item.priceKobo} variant="support" color="ink" />
    </Frame>
  );
}

export function LinkCard({ url, icon, title, detail }: OwnLink): ReactElement {
  const navigation = useNavigation();
  const { serverUrl } = useServices();
  const openLink = useOpenLink();

  function open(): void {
    const screen = destinationOfLink(url, serverUrl);
    if (screen && !screen.forSeller) {
      navigation.dispatch(StackActions.push(screen.name, screen.params));
    } else {
      void openLink(url);
    }
  }

  return (
    <Frame picture={<IconTile name={icon} />} onPress={open}>
      <Text weight="Bold">{title}</Text>
      <Text variant="caption" typed numberOfLines={1}>
        {detail}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.xs,
    padding: space.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
});
