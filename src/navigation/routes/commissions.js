// The commissions' stack screens, by route name.
import { DisputesScreen } from '../../screens/admin/DisputesScreen.js';
import { ChatScreen } from '../../screens/orders/ChatScreen/index.js';
import { EarningsScreen } from '../../screens/orders/EarningsScreen/index.js';
import { PostRequestScreen } from '../../screens/orders/PostRequestScreen/index.js';
import { RequestScreen } from '../../screens/orders/RequestScreen/index.js';

export const commissionsRoutes = {
  PostRequest: PostRequestScreen,
  RequestDetail: RequestScreen,
  Chat: ChatScreen,
  Earnings: EarningsScreen,
  Disputes: DisputesScreen,
};
