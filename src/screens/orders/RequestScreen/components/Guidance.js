// A line on where things stand and what happens next, written for the viewer's part in it.
import { Banner } from '../../../../components/Banner.js';
import { useWords } from '../../useWords.js';

const TONES = {
  completed: 'success',
  disputed: 'warning',
  expired: 'warning',
  noAddress: 'warning',
};

function situationOf({ status, role, deal, takesBids, hidden, bidCount }) {
  if (!deal || (hidden && status === 'open')) return null;
  if (status === 'disputed') return role === 'operator' ? 'operator.disputed' : 'disputed';
  if (status === 'cancelled') {
    const refund = deal.transfers.find(({ type }) => type === 'refund');
    if (!refund) return 'cancelled';
    return refund.status === 'sent' ? 'refunded' : 'refunding';
  }
  if (role === 'operator') return 'client.completed';
  if (status === 'open') {
    if (bidCount > 0) return 'client.open';
    return takesBids ? 'client.noBids' : 'client.expired';
  }
  const lacksAddress = ['paid', 'in_progress'].includes(status) && !deal.address;
  return role === 'client' && lacksAddress ? 'client.noAddress' : `${role}.${status}`;
}

export function Guidance({ request }) {
  const { t, format, nameOf } = useWords();
  const situation = situationOf(request);
  if (!situation) return null;
  const { maker, priceFen, completesAt } = request.deal;
  const message = t(`commissions.guidance.${situation}`, {
    client: nameOf(request.client),
    maker: nameOf(maker),
    price: priceFen && format.money(priceFen),
    day: completesAt && format.date(completesAt),
  });
  return <Banner tone={TONES[situation.split('.').at(-1)]} message={message} />;
}
