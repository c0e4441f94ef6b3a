import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { StackParams } from '../constants/routes';
import { useAppSelector } from '../shared/redux/hooks';
import { selectStage } from '../shared/redux/slices/session';
import { layout } from '../view/elements';
import { AlertsScreen } from '../view/screens/Alerts';
import { BuyerChatScreen } from '../view/screens/BuyerChat';
import { ShopCartScreen } from '../view/screens/ShopCart';
import { CatalogueFeedScreen } from '../view/screens/CatalogueFeed';
import { ChatThreadScreen } from '../view/screens/ChatThread';
import { CheckoutScreen } from '../view/screens/Checkout';
import { DeleteAccountScreen } from '../view/screens/DeleteAccount';
import { DeliveryScreen } from '../view/screens/Delivery';
import { EditStoreScreen } from '../view/screens/EditStore';
import { FindShopScreen } from '../view/screens/FindShop';
import { GoogleProfileScreen } from '../view/screens/GoogleProfile';
import { ItemEditScreen } from '../view/screens/ItemEdit';
import { PurchasesScreen } from '../view/screens/Purchases';
import { NewPayLinkScreen } from '../view/screens/NewPayLink';
import { OpeningHoursScreen } from '../view/screens/OpeningHours';
import { OrderDetailScreen } from '../view/screens/OrderDetail';
import { PayLinksScreen } from '../view/screens/PayLinks';
import { PayoutAccountScreen } from '../view/screens/PayoutAccount';
import { PayoutsScreen } from '../view/screens/Payouts';
import { PurchaseScreen } from '../view/screens/Purchase';
import { SettingsScreen } from '../view/screens/Settings';
import { ShareScreen } from '../view/screens/Share';
import { ShopScreen } from '../view/screens/Shop';
import { SignInScreen } from '../view/screens/SignIn';
import { SplashScreen } from '../view/screens/Splash';
import { SpreadsheetsScreen } from '../view/screens/Spreadsheets';
import { StoreSetupScreen } from '../view/screens/StoreSetup';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParams>();

// Metro inlines imports, so `getComponent` loads a screen's code when it first opens.
const sellerScreens = (
  <Stack.Group>
    <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
    <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
    <Stack.Screen name="ItemEdit" getComponent={() => ItemEditScreen} />
    <Stack.Screen name="Spreadsheets" getComponent={() => SpreadsheetsScreen} />
    <Stack.Screen name="OrderDetail" getComponent={() => OrderDetailScreen} />
    <Stack.Screen name="Payouts" getComponent={() => PayoutsScreen} />
    <Stack.Screen name="PayLinks" getComponent={() => PayLinksScreen} />
    <Stack.Screen name="NewPayLink" getComponent={() => NewPayLinkScreen} />
    <Stack.Screen name="ChatThread" getComponent={() => ChatThreadScreen} />
    <Stack.Screen name="Share" getComponent={() => ShareScreen} />
    <Stack.Screen
      name="GoogleProfile"
      getComponent={() => GoogleProfileScreen}
    />
    <Stack.Screen
      name="CatalogueFeed"
      getComponent={() => CatalogueFeedScreen}
    />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="EditStore" getComponent={() => EditStoreScreen} />
    <Stack.Screen name="Delivery" getComponent={() => DeliveryScreen} />
    <Stack.Screen name="OpeningHours" getComponent={() => OpeningHoursScreen} />
    <Stack.Screen
      name="PayoutAccount"
      getComponent={() => PayoutAccountScreen}
    />
    <Stack.Screen
      name="DeleteAccount"
      getComponent={() => DeleteAccountScreen}
    />
  </Stack.Group>
);

const buyerScreens = (
  <>
    <Stack.Screen name="FindShop" getComponent={() => FindShopScreen} />
    <Stack.Screen name="Shop" getComponent={() => ShopScreen} />
    <Stack.Screen name="ShopCart" getComponent={() => ShopCartScreen} />
    <Stack.Screen name="Checkout" getComponent={() => CheckoutScreen} />
    <Stack.Screen name="Purchases" getComponent={() => PurchasesScreen} />
    <Stack.Screen name="Purchase" getComponent={() => PurchaseScreen} />
    <Stack.Screen name="BuyerChat" getComponent={() => BuyerChatScreen} />
  </>
);

export function StackNavigator(): ReactElement {
  const stage = useAppSelector(selectStage);
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: layout.fill, animation }}
    >
      {stage === 'launching' && (
        <Stack.Screen name="Splash" getComponent={() => SplashScreen} />
      )}
      {stage === 'signedOut' && (
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
      )}
      {stage === 'settingUp' && (
        <Stack.Screen name="StoreSetup" getComponent={() => StoreSetupScreen} />
      )}
      {stage === 'selling' && sellerScreens}
      {stage !== 'launching' && (
        <Stack.Group navigationKey={stage}>{buyerScreens}</Stack.Group>
      )}
    </Stack.Navigator>
  );
}
