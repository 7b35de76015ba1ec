// A message to the Beadlark team. It needs no account, and waits on the device while offline.
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { readFeedback } from '../../../core/account/profile.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/Field.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { device } from '../../services/device.js';
import { queueFeedback, sendQueuedFeedback } from '../../stores/feedbackQueue.js';
import { useUser } from '../../stores/sessionStore.js';
import { showToast } from '../../stores/toastStore.js';

export function FeedbackScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({ text: '' }, { text: readFeedback });
  const release = useLeaveGuard(form.isDirty);

  const send = form.submit(async ({ text }) => {
    await queueFeedback(text, `${device.appVersion} (${Platform.OS})`);
    release();
    navigation.goBack();
    showToast(t((await sendQueuedFeedback()) ? 'account.feedbackSent' : 'account.feedbackQueued'));
  });

  return (
    <Screen
      scroll
      width="form"
      title={t('settings.feedback')}
      footer={
        <Button
          variant="filled"
          icon="paper-plane-outline"
          label={t('common.send')}
          busy={form.busy}
          onPress={send}
        />
      }
    >
      <Card form>
        <Text tone="muted">{t('account.feedbackIntro')}</Text>
        <Field
          multiline
          rows={7}
          label={t('account.feedbackLabel')}
          hint={t(user ? 'account.feedbackSigned' : 'account.feedbackUnsigned')}
          {...form.field('text')}
        />
      </Card>
    </Screen>
  );
}
