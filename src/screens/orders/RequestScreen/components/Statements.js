// The reasons given for opening and settling a dispute.
import { Card } from '../../../../components/Card.js';
import { Statement } from '../../components/Statement.js';

export function Statements({ request }) {
  const events = request.deal.events.filter(({ note }) => note);
  if (events.length === 0) return null;
  return (
    <Card>
      {events.map((event) => (
        <Statement key={event.status} event={event} />
      ))}
    </Card>
  );
}
