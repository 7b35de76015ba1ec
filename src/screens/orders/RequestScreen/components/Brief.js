// What the client asked for.
import { View } from 'react-native';

import { Card } from '../../../../components/Card.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useUser } from '../../../../stores/sessionStore.js';
import { makeStyles, space } from '../../../../theme/index.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { ViewablePicture } from '../../components/ViewablePicture.js';
import { useWords } from '../../useWords.js';
import { ownBidOn } from '../useRequest.js';
import { Person } from './Person.js';

const PICTURE_SIZES = { 1: 200, 2: 128, many: 80 };

function Fact({ label, value, tone }) {
  return (
    <View>
      <Text variant="note" tone="muted">
        {label}
      </Text>
      <Text variant="strong" tone={tone}>
        {value}
      </Text>
    </View>
  );
}

export function Brief({ request }) {
  const styles = useStyles();
  const { t, format, titleOf, dayOf } = useWords();
  const ownBid = ownBidOn(request, useUser());
  const { description, imageUrls } = request;
  return (
    <Card>
      <Row style={styles.heading}>
        <Fill>
          <Text role="heading" variant="heading">
            {titleOf(request)}
          </Text>
        </Fill>
        {!request.deal?.maker && <StatusBadge status={request.status} bidState={ownBid?.state} />}
      </Row>
      {Boolean(description) && <Text selectable>{description}</Text>}
      {imageUrls.length > 0 && (
        <Row wrap>
          {imageUrls.map((url) => (
            <ViewablePicture
              key={url}
              url={url}
              size={PICTURE_SIZES[imageUrls.length] ?? PICTURE_SIZES.many}
            />
          ))}
        </Row>
      )}
      <Row spread wrap style={styles.facts}>
        <Fact
          label={t('commissions.budget')}
          value={format.money(request.budgetFen)}
          tone="accent"
        />
        <Fact
          label={t('commissions.width')}
          value={t('common.beads', { count: request.widthBeads })}
        />
        <Fact label={t('commissions.deadline')} value={dayOf(request.deadline)} />
      </Row>
      <Person person={request.client} note={format.ago(request.createdAt)} />
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  heading: { alignItems: 'flex-start' },
  facts: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.chip,
  },
}));
