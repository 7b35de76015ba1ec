// One request in a list.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar.js';
import { Badge } from '../../../components/Badge.js';
import { Card } from '../../../components/Card.js';
import { Price } from '../../../components/commerce/Price.js';
import { Icon } from '../../../components/Icon.js';
import { RemoteImage } from '../../../components/RemoteImage.js';
import { Fill, Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { makeStyles, radius, space } from '../../../theme/index.js';
import { useWords } from '../useWords.js';
import { StatusBadge } from './StatusBadge.js';

export function RequestCard({ request, showStatus, children }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t, nameOf, titleOf, dayOf } = useWords();
  const person = request.maker ?? request.client;
  const { id, status, bidState, bidCount, unread, imageUrls } = request;
  const facts = [
    t('commissions.wide', { count: request.widthBeads }),
    t('commissions.by', { day: dayOf(request.deadline) }),
  ];
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('RequestDetail', { requestId: id })}
    >
      <Row gap={space.md} style={styles.top}>
        <View style={styles.picture}>
          <Icon name="mci:dots-grid" size={32} tone="track" />
          {imageUrls.length > 0 && (
            <RemoteImage small isPrivate url={imageUrls[0]} style={StyleSheet.absoluteFill} />
          )}
        </View>
        <Fill style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {titleOf(request)}
          </Text>
          <Row wrap gap={0}>
            {facts.map((fact) => (
              <Text key={fact} variant="note" tone="muted" style={styles.fact}>
                {fact}
              </Text>
            ))}
          </Row>
          <Row gap={6}>
            <Avatar person={person} size={18} />
            <Text variant="note" tone="muted" numberOfLines={1} style={styles.name}>
              {nameOf(person)}
            </Text>
          </Row>
          <Row wrap gap={space.xs}>
            <Price fen={request.priceFen ?? request.budgetFen} style={styles.price} />
            {unread > 0 && (
              <Badge
                tone="danger"
                icon="chatbubble"
                label={t('commissions.unread', { count: unread })}
              />
            )}
            {status === 'open' && !bidState && (
              <Badge
                label={
                  bidCount ? t('commissions.bids', { count: bidCount }) : t('commissions.noBids')
                }
              />
            )}
            {showStatus && <StatusBadge status={status} bidState={bidState} />}
          </Row>
        </Fill>
      </Row>
      {children}
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { padding: space.md },
  top: { alignItems: 'flex-start' },
  picture: {
    width: 88,
    height: 88,
    borderRadius: radius.field,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.chip,
  },
  words: { gap: space.xs },
  fact: { marginRight: space.md },
  name: { flex: 1 },
  price: { flexGrow: 1 },
}));
