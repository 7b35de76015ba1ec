// The bids that the viewer may see, each with the way to its chat. Once one has won, only that.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { addDays, localDay } from '../../../../../core/commissions/days.js';
import { Button } from '../../../../components/Button.js';
import { Card } from '../../../../components/Card.js';
import { Price } from '../../../../components/commerce/Price.js';
import { SectionTitle } from '../../../../components/ListRow.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useAction } from '../../../../hooks/useAction.js';
import { confirm } from '../../../../stores/dialogStore.js';
import { GUTTER } from '../../../../theme/index.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useWords } from '../../useWords.js';
import { changesTo } from '../useRequest.js';
import { Person } from './Person.js';

function BidCard({ request, bid }) {
  const navigation = useNavigation();
  const { t, format, nameOf, dayOf } = useWords();
  const { may, move } = changesTo(request);
  const { id, priceFen, days, note, state, unread } = bid;
  const duration = t('commissions.readyIn', { count: days });
  const isMaker = request.role === 'maker';
  const part = t(isMaker ? 'commissions.client' : 'commissions.maker');
  const agreement = `${part} · ${t('commissions.daysAgreed', { count: days })}`;
  const isLate = state === 'waiting' && addDays(localDay(), days) > request.deadline;
  const wasJudged = request.role === 'operator' && state === 'won' && request.status !== 'disputed';

  const [accept, isAccepting] = useAction(async () => {
    const isSure = await confirm({
      title: t('commissions.acceptTitle', { name: nameOf(bid.maker) }),
      message: `${format.money(priceFen)} · ${duration}\n${t('commissions.acceptMessage')}`,
      confirmLabel: t('commissions.acceptConfirm'),
    });
    if (isSure) await move('awarded', { bidId: id, priceFen, days });
  });

  return (
    <Card>
      <Person
        person={isMaker ? request.client : bid.maker}
        note={state === 'won' ? agreement : duration}
      >
        <View style={styles.terms}>
          <Price fen={priceFen} />
          {state !== 'waiting' && <StatusBadge status={request.status} bidState={state} />}
        </View>
      </Person>
      {isLate && (
        <Text variant="subtitle" tone="warning">
          {t('commissions.missesDeadline', { day: dayOf(request.deadline) })}
        </Text>
      )}
      {Boolean(note) && state !== 'won' && <Text selectable>{note}</Text>}
      {!wasJudged && (
        <Row wrap>
          <Button
            compact
            variant={unread ? 'danger' : 'soft'}
            icon={unread ? 'chatbubble' : 'chatbubble-outline'}
            label={
              unread ? t('commissions.newMessages', { count: unread }) : t('commissions.chat.open')
            }
            onPress={() => navigation.navigate('Chat', { threadId: id })}
            style={styles.button}
          />
          {state === 'waiting' && may('awarded') && (
            <Button
              compact
              icon="checkmark"
              label={t('commissions.accept')}
              busy={isAccepting}
              onPress={accept}
              style={styles.button}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

export function Bids({ request }) {
  const { t } = useWords();
  const isAwarded = Boolean(request.deal?.maker);
  const cards = request.bids
    .filter(({ state, unread }) => !isAwarded || state === 'won' || unread > 0)
    .map((bid) => <BidCard key={bid.id} request={request} bid={bid} />);
  if (isAwarded || cards.length === 0) return cards;
  return (
    <View>
      <SectionTitle>
        {request.role === 'client'
          ? t('commissions.bids', { count: request.bidCount })
          : t('commissions.yourBid')}
      </SectionTitle>
      <View style={styles.cards}>{cards}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: GUTTER },
  terms: { alignItems: 'flex-end', gap: 2 },
  button: { flexGrow: 1 },
});
