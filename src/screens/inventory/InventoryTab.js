// The Inventory tab. An open inventory stays inside it, so it is still there after a look at a pattern.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { InventoryDetailScreen } from './InventoryDetailScreen/index.js';
import { InventoryListScreen } from './InventoryListScreen.js';

const Stack = createNativeStackNavigator();

export function InventoryTab() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="InventoryList" component={InventoryListScreen} />
      <Stack.Screen name="InventoryDetail" component={InventoryDetailScreen} />
    </Stack.Navigator>
  );
}
