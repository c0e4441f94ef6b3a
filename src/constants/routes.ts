import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { OrderStatus } from '@rumfa/contract';

export type TabParams = {
  Home: undefined;
  Catalogue: { shelf?: 'All' | 'Low stock' } | undefined;
  Orders: { status?: OrderStatus } | undefined;
  Chats: undefined;
  Insights: undefined;
};

export type StackParams = {
  Splash: undefined;
  SignIn: undefined;
  StoreSetup: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Alerts: undefined;
  ItemEdit: { itemId?: string } | undefined;
  Spreadsheets: undefined;
  OrderDetail: { ref: string };
  Payouts: undefined;
  PayLinks: undefined;
  NewPayLink: { conversationId?: string } | undefined;
  ChatThread: { conversationId: string } | { orderRef: string };
  /** `ticket` comes with the link that returns from a channel's consent page. */
  Share: { ticket?: string } | undefined;
  GoogleProfile: undefined;
  CatalogueFeed: undefined;
  Settings: undefined;
  EditStore: undefined;
  Delivery: undefined;
  OpeningHours: undefined;
  PayoutAccount: undefined;
  DeleteAccount: undefined;

  FindShop: undefined;
  Shop: { handle: string; itemId?: string };
  ShopCart: { handle: string };
  Checkout: { handle: string; buyNow?: true };
  Purchases: undefined;
  /** `unreached` is set when checkout got no payment page from the processor. */
  Purchase: { buyerToken: string; unreached?: boolean };
  BuyerChat: { handle: string; buyerToken?: string; itemId?: string };
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<
  StackParams,
  Name
>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
