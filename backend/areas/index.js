// The server's areas. Each may give:
//   routes          [(context) => Router]
//   jobs            [{ name, cron, run(ctx) }]
//   settings        { key: { env, fallback, read } }
//   gateways        (settings, clock) => ({ name: gateway })
//   deleteAccount   (ctx, userId), inside the deletion's transaction; a Refusal stops it
//   mayViewMedia    (ctx, mediaId, viewer) => whether a picture shows to someone but its owner
//   payables        { kind: payable }, as services/payments/payables.js describes
import { accountsArea } from './accounts.js';
import { baseArea } from './base.js';
import { commissionsArea } from './commissions.js';
import { communityArea } from './community.js';
import { mediaArea } from './media.js';
import { paymentsArea } from './payments.js';
import { shareArea } from './share.js';
import { shopArea } from './shop.js';
import { syncArea } from './sync.js';

export const areas = [
  baseArea,
  accountsArea,
  mediaArea,
  syncArea,
  shareArea,
  communityArea,
  commissionsArea,
  shopArea,
  paymentsArea,
];

export const settingDefinitions = Object.assign({}, ...areas.map((area) => area.settings));
