// The shop's stack screens, by route name.
import {
  AdminRefundsScreen,
  AdminShippingScreen,
} from '../../screens/shop/admin/AdminOrdersScreen.js';
import { AdminProductsScreen } from '../../screens/shop/admin/AdminProductsScreen.js';
import { MoneyScreen } from '../../screens/shop/admin/MoneyScreen.js';
import { ProductFormScreen } from '../../screens/shop/admin/ProductFormScreen.js';
import { CartScreen } from '../../screens/shop/CartScreen.js';
import { CheckoutScreen } from '../../screens/shop/CheckoutScreen.js';
import { OrderScreen } from '../../screens/shop/OrderScreen/index.js';
import { ProductScreen } from '../../screens/shop/ProductScreen.js';
import { ShopOrdersScreen } from '../../screens/shop/ShopOrdersScreen.js';

export const shopRoutes = {
  Product: ProductScreen,
  Cart: CartScreen,
  Checkout: CheckoutScreen,
  ShopOrders: ShopOrdersScreen,
  ShopOrder: OrderScreen,
  AdminProducts: AdminProductsScreen,
  AdminProduct: ProductFormScreen,
  AdminShipping: AdminShippingScreen,
  AdminRefunds: AdminRefundsScreen,
  AdminMoney: MoneyScreen,
};
