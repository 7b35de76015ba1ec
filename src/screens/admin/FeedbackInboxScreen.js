// What people have sent through the feedback form.
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card.js';
import { PersonLink } from '../../components/PersonLink.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { QueueScreen } from './components/QueueScreen.js';

function FeedbackCard({ feedback: { author, text, appVersion, createdAt } }) {
  const { t } = useTranslation();
  const note = `${useFormat().ago(createdAt)} · ${t('admin.feedback.version', { version: appVersion })}`;
  return (
    <Card>
      {author && !author.deleted ? (
        <PersonLink person={author} note={note} />
      ) : (
        <Text variant="note" tone="muted">{`${t('admin.feedback.signedOut')} · ${note}`}</Text>
      )}
      <Text selectable>{text}</Text>
    </Card>
  );
}

export function FeedbackInboxScreen() {
  return (
    <QueueScreen
      queue="feedback"
      emptyIcon="chatbox-ellipses-outline"
      renderItem={({ item }) => <FeedbackCard feedback={item} />}
    />
  );
}
