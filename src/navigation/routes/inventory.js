// The inventory's stack screens, by route name.
import { AddStockScreen } from '../../screens/inventory/AddStockScreen/index.js';
import { CheckStockScreen } from '../../screens/inventory/CheckStockScreen/index.js';
import { StockItemScreen } from '../../screens/inventory/StockItemScreen/index.js';
import { StockLogScreen } from '../../screens/inventory/StockLogScreen.js';

export const inventoryRoutes = {
  AddStock: AddStockScreen,
  StockItem: StockItemScreen,
  StockLog: StockLogScreen,
  CheckStock: CheckStockScreen,
};
