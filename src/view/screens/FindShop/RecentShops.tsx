import { useNavigation } from '@react-navigation/native';
import { countOf, unitsIn, type Shop } from '@rumfa/contract';
import type { ReactElement } from 'react';
import { selectProfile, useCartLines } from '../../../shared/buyer';
import { useAppSelector } from '../../../shared/redux/hooks';
import { useLastResults } from '../../../shared/redux/keptQueries';
import { keptShops } from '../../../shared/services/shopService';
import { Avatar, MenuGroup, MenuEntry, Ornament } from '../../elements';

function ShopRow({
  shop: { name, handle, city, logoUrl },
}: {
  shop: Shop;
}): ReactElement {
  const navigation = useNavigation();
  const units = unitsIn(useCartLines(handle));
  return (
    <MenuEntry
      typed
      left={
        <Ornament>
          <Avatar name={name} uri={logoUrl} size={42} />
        </Ornament>
      }
      title={name}
      detail={
        units > 0 ? `${city} · ${countOf(units, 'item')} in your cart` : city
      }
      onPress={() => navigation.navigate('Shop', { handle })}
    />
  );
}

export function RecentShops(): ReactElement | null {
  const handles = useAppSelector(state => selectProfile(state).recentHandles);
  const known = useLastResults(keptShops) ?? [];
  const shops = handles.flatMap(
    handle => known.find(({ key }) => key === handle)?.data ?? [],
  );
  return shops.length === 0 ? null : (
    <MenuGroup label="Recent stores">
      {shops.map(shop => (
        <ShopRow key={shop.handle} shop={shop} />
      ))}
    </MenuGroup>
  );
}
