// Changes the caption of one of the user's works.
import { useTranslation } from 'react-i18next';

import { readCaption } from '../../../core/community/rules.js';
import { OfflineBanner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Field } from '../../components/Field.js';
import { Screen } from '../../components/Screen.js';
import { useForm } from '../../hooks/useForm.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { editCaption } from '../../services/community/actions.js';

export function EditCaptionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({ caption: route.params.caption }, { caption: readCaption });
  const release = useLeaveGuard(form.isDirty);

  const save = form.submit(async ({ caption }) => {
    await editCaption(route.params.workId, caption);
    release();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      scroll
      width="form"
      title={t('community.work.editCaption')}
      footer={
        <Button
          variant="filled"
          icon="checkmark"
          label={t('common.save')}
          busy={form.busy}
          onPress={save}
        />
      }
    >
      <OfflineBanner />
      <Card form>
        <Field
          autoFocus
          multiline
          label={t('community.publish.caption')}
          placeholder={t('community.publish.captionHint')}
          {...form.field('caption')}
        />
      </Card>
    </Screen>
  );
}
