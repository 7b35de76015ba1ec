// The commissions' row of the admin menu.
import { commissionsApi } from '../../../services/api/commissionsApi.js';

export const DISPUTES = {
  queryKey: ['commissions', 'disputes'],
  fetchPage: commissionsApi.disputes,
};

export const commissionsSections = [
  {
    title: 'commissions.dispute.list',
    hint: 'commissions.dispute.listHint',
    icon: 'mci:scale-balance',
    route: 'Disputes',
    waiting: DISPUTES,
  },
];
