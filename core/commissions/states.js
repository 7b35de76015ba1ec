// The life of a commission: its statuses, and who may move it from each. App and server both ask here.
export const AUTO_COMPLETE_DAYS = 10;

const PARTIES = ['client', 'maker'];

/** MOVES[from][to] lists who may. The "system" is Alipay's confirmation, or the clock. */
const MOVES = {
  open: { awarded: ['client'], cancelled: ['client'] },
  awarded: { paid: ['system'], cancelled: PARTIES },
  paid: { in_progress: ['maker'], disputed: PARTIES },
  in_progress: { shipped: ['maker'], disputed: PARTIES },
  shipped: { completed: ['client', 'system'], disputed: PARTIES },
  disputed: { completed: ['operator'], cancelled: ['operator'] },
  completed: {},
  cancelled: {},
};

export const STATUSES = Object.keys(MOVES);
export const USUAL_PATH = ['open', 'awarded', 'paid', 'in_progress', 'shipped', 'completed'];
export const AWAITING_SHIPMENT = ['awarded', 'paid', 'in_progress'];

/** While a commission has one of these, the client's money is with us. */
export const HELD_STATUSES = ['paid', 'in_progress', 'shipped', 'disputed'];

export const isParty = (role) => PARTIES.includes(role);

export const mayMove = (from, to, role) => MOVES[from][to]?.includes(role) ?? false;

/** An operator who is a party is only that, and so cannot judge their own dispute. */
export function roleOf({ clientId, makerId }, user) {
  if (!user) return 'visitor';
  if (user.id === clientId) return 'client';
  if (user.id === makerId) return 'maker';
  return user.isOperator ? 'operator' : 'visitor';
}
