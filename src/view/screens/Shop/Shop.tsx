import { useEffect, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../constants/routes';
import { shopVisited, useShop, type Choice } from '../../../shared/buyer';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { selectStore } from '../../../shared/redux/slices/session';
import { IconButton, Pending, Pinned, Screen } from '../../elements';
import { CartBar } from './CartBar';
import { ProductBones } from './ProductTile';
import { OpenedItem } from './OpenedItem';
import { Shelves } from './Shelves';
import { useShelves } from './useShelves';

function Shop({ navigation, route }: ScreenProps<'Shop'>): ReactElement {
  const { handle, itemId } = route.params;
  const dispatch = useAppDispatch();
  const query = useShop(handle);
  const shop = query.data;
  const shelves = useShelves(handle);
  const isOwn = useAppSelector(state => selectStore(state)?.handle === handle);
  const [pastHero, setPastHero] = useState(false);
  const [drafts] = useState(() => new Map<string, Choice>());

  const isVisit = shop !== undefined && !isOwn;
  useEffect(() => {
    if (isVisit) {
      dispatch(shopVisited(handle));
    }
  }, [dispatch, handle, isVisit]);

  if (!shop) {
    return (
      <Screen title="Store">
        <Pending
          query={query}
          skeleton={<ProductBones />}
          missing={{
            icon: 'stall',
            title: 'We could not find that store',
            detail:
              'Its link may have changed. Ask the seller for the new one.',
            action: {
              label: 'Find a store',
              onPress: () => navigation.popTo('FindShop'),
            },
          }}
        />
      </Screen>
    );
  }
  const named = pastHero || shelves.typed !== '';
  return (
    <Screen
      fixed
      onHero
      title={named ? shop.name : 'Store'}
      typedTitle={named}
      subtitle={isOwn ? 'As buyers see it' : undefined}
      actions={
        <>
          <IconButton
            icon="receipt"
            label="My orders"
            onPress={() => navigation.push('Purchases')}
          />
          <IconButton
            icon="chat"
            label="Chat with the seller"
            onPress={() => navigation.push('BuyerChat', { handle })}
          />
        </>
      }
    >
      <Shelves shop={shop} shelves={shelves} onPastHero={setPastHero} />
      <Pinned>
        <CartBar handle={handle} />
      </Pinned>
      {itemId !== undefined && (
        <OpenedItem
          key={itemId}
          shop={shop}
          itemId={itemId}
          listed={shelves.items?.find(({ id }) => id === itemId)}
          countsAsView={!isOwn}
          drafts={drafts}
          onClose={() => navigation.setParams({ itemId: undefined })}
        />
      )}
    </Screen>
  );
}

// Going back to "the store" can point this screen at another one.
export function ShopScreen(props: ScreenProps<'Shop'>): ReactElement {
  return <Shop key={props.route.params.handle} {...props} />;
}
