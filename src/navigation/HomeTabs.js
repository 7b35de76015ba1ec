// The six Home tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FeedScreen } from '../screens/community/FeedScreen.js';
import { PatternListScreen } from '../screens/design/PatternListScreen/index.js';
import { InventoryTab } from '../screens/inventory/InventoryTab.js';
import { MeScreen } from '../screens/me/MeScreen.js';
import { OrdersScreen } from '../screens/orders/OrdersScreen.js';
import { ShopScreen } from '../screens/shop/ShopScreen.js';
import { TabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Design" component={PatternListScreen} />
      <Tabs.Screen name="Inventory" component={InventoryTab} />
      <Tabs.Screen name="Community" component={FeedScreen} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Shop" component={ShopScreen} />
      <Tabs.Screen name="Me" component={MeScreen} />
    </Tabs.Navigator>
  );
}
