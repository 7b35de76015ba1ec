// What each area adds to the local server:
//   startStandIns({ clock, publicUrl, print, dataFolder }) => { settings, gateways, controls, stop }
//   seed(ctx, people, standIns)
import { accountsDev } from './accounts.js';
import { commissionsDev } from './commissions.js';
import { communityDev } from './community.js';
import { paymentsDev } from './payments.js';
import { shareDev } from './share.js';
import { shopDev } from './shop.js';
import { syncDev } from './sync.js';

export const devAreas = {
  accounts: accountsDev,
  sync: syncDev,
  share: shareDev,
  community: communityDev,
  payments: paymentsDev,
  shop: shopDev,
  commissions: commissionsDev,
};
