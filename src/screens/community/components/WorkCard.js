// One work in a grid: picture, colors, title, author, comments and likes.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { PersonName } from '../../../components/PersonLink.js';
import { Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { space } from '../../../theme/index.js';
import { LikeButton } from './LikeButton.js';
import { WorkTile } from './WorkTile.js';

export const WorkCard = memo(function WorkCard({ work }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, author, commentCount } = work;
  const byline = t('community.workBy', { title, name: author.displayName });
  return (
    <Card flush>
      <WorkTile
        work={work}
        label={`${byline}, ${t('community.comments.count', { count: commentCount })}`}
      >
        <Row gap={space.xs} style={styles.titleRow}>
          <Text variant="label" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          <Row gap={space.xs} style={styles.comments}>
            <Icon name="chatbubble-outline" size={15} tone="muted" />
            <Text variant="note" tone="muted">
              {format.number(commentCount)}
            </Text>
          </Row>
        </Row>
      </WorkTile>
      <Row gap={0} style={styles.authorRow}>
        <Row aria-hidden gap={6} style={styles.fill}>
          <Avatar person={author} size={20} />
          <PersonName person={author} variant="note" tone="muted" iconSize={13} />
        </Row>
        <LikeButton work={work} style={styles.like} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  comments: { marginTop: 2 },
  titleRow: { alignItems: 'flex-start', paddingHorizontal: space.md, paddingTop: space.sm + 2 },
  authorRow: { paddingLeft: space.md },
  like: { paddingLeft: space.xs, paddingRight: space.md },
});
