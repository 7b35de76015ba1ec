// Tells the operator about something that should not be there.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { readNote, REPORT_REASONS } from '../../../core/community/rules.js';
import { OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Field, FieldFrame } from '../../components/Field.js';
import { Icon } from '../../components/Icon.js';
import { ChoiceRow } from '../../components/overlays/ChoiceSheet.js';
import { Screen } from '../../components/Screen.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { communityApi } from '../../services/api/communityApi.js';
import { showToast } from '../../stores/toastStore.js';

export function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({ reason: null, note: '' }, { note: readNote });
  const release = useLeaveGuard(form.values.note !== '');
  const chosen = form.values.reason;

  const send = form.submit(async (values) => {
    await communityApi.report({ ...route.params, ...values });
    showToast(t('community.report.done'));
    release();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      scroll
      width="form"
      title={t('community.report.title')}
      footer={
        <Button
          variant="filled"
          icon="flag-outline"
          label={t('community.report.send')}
          disabled={!chosen}
          busy={form.busy}
          onPress={send}
        />
      }
    >
      <OfflineBanner />
      <Card form>
        <FieldFrame label={`1. ${t('community.report.why')}`}>
          <View role="radiogroup" aria-label={t('community.report.why')}>
            {REPORT_REASONS.map((reason) => (
              <ChoiceRow
                key={reason}
                flush
                label={t(`community.report.reasons.${reason}`)}
                checked={reason === chosen}
                left={
                  <Icon
                    name={reason === chosen ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    tone={reason === chosen ? 'text' : 'muted'}
                  />
                }
                right={null}
                onPress={() => form.set('reason', reason)}
              />
            ))}
          </View>
        </FieldFrame>
        <Field
          multiline
          label={`2. ${t('community.report.note')}`}
          hint={t('community.report.hint')}
          {...form.field('note')}
        />
      </Card>
    </Screen>
  );
}
