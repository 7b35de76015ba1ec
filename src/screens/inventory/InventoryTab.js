// The Inventory tab. An open inventory stays inside it, so it is still there after a look at a pattern.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useOwner } from '../../stores/ownerStore.js';
import { InventoryDetailScreen } from './InventoryDetailScreen/index.js';
import { InventoryListScreen } from './InventoryListScreen.js';

const Stack = createNativeStackNavigator();

export function InventoryTab() {
  // Signing in or out closes the open inventory, which was the other owner's.
  const owner = useOwner((state) => state.owner);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="InventoryList" component={InventoryListScreen} />
      <Stack.Screen
        name="InventoryDetail"
        navigationKey={owner}
        component={InventoryDetailScreen}
      />
    </Stack.Navigator>
  );
}
