// One message, under its time where the talk had paused and a line where the unread ones begin.
import { memo } from 'react';
import { View } from 'react-native';

import { Avatar } from '../../../../components/Avatar.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { makeStyles, radius, space } from '../../../../theme/index.js';
import { ViewablePicture } from '../../components/ViewablePicture.js';
import { useWords } from '../../useWords.js';

const PAUSE_MS = 10 * 60_000;

export const Message = memo(function Message({
  message,
  earlier,
  sender,
  isOwn,
  isNamed,
  isFirstUnread,
}) {
  const styles = useStyles();
  const { t, format, nameOf } = useWords();
  const { text, imageUrl, at } = message;
  const followsPause = !earlier || new Date(at) - new Date(earlier.at) > PAUSE_MS;
  return (
    <View style={styles.message}>
      {followsPause && (
        <Text variant="note" tone="muted" align="center" style={styles.time}>
          {format.dateTime(at)}
        </Text>
      )}
      {isFirstUnread && (
        <Row>
          <View style={styles.rule} />
          <Text variant="tag" tone="danger">
            {t('commissions.chat.new')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      <Row style={[styles.line, isOwn && styles.ownLine]}>
        {!isOwn && <Avatar person={sender} size={28} />}
        <View style={[styles.content, isOwn && styles.ownContent]}>
          {isNamed && (
            <Text variant="note" tone="muted">
              {nameOf(sender)}
            </Text>
          )}
          {imageUrl && <ViewablePicture url={imageUrl} size={180} />}
          {Boolean(text) && (
            <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.theirBubble]}>
              <Text
                selectable
                tone={isOwn ? 'onPrimary' : 'text'}
                aria-label={`${nameOf(sender)}: ${text}`}
              >
                {text}
              </Text>
            </View>
          )}
        </View>
      </Row>
    </View>
  );
});

const useStyles = makeStyles((theme) => ({
  message: { paddingTop: space.sm, gap: space.sm },
  time: { paddingTop: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: theme.line },
  line: { alignItems: 'flex-end' },
  ownLine: { justifyContent: 'flex-end' },
  content: { maxWidth: '78%', alignItems: 'flex-start', gap: space.xs },
  ownContent: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm + 1,
    borderRadius: radius.card,
  },
  theirBubble: { backgroundColor: theme.card, borderBottomLeftRadius: space.xs },
  ownBubble: { backgroundColor: theme.primary, borderBottomRightRadius: space.xs },
}));
