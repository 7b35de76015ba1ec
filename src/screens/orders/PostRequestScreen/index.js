// The form with which a client asks for a piece.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays, localDay } from '../../../../core/commissions/days.js';
import {
  MAX_REQUEST_IMAGES,
  readDeadline,
  readDescription,
  readTitle,
  WIDTH_LIMITS,
} from '../../../../core/commissions/fields.js';
import { readPrice } from '../../../../core/money/price.js';
import { readNumber } from '../../../../core/text/readNumber.js';
import { OfflineBanner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { PicturesField } from '../../../components/commerce/PicturesField.js';
import { Field } from '../../../components/Field.js';
import { Screen } from '../../../components/Screen.js';
import { useForm } from '../../../hooks/useForm.js';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard.js';
import { commissionsApi } from '../../../services/api/commissionsApi.js';
import { feelSuccess } from '../../../services/haptics.js';
import { showRequest } from '../RequestScreen/useRequest.js';
import { DeadlineField } from './components/DeadlineField.js';

const USUAL_DAYS_AHEAD = 30;

export function PostRequestScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const [isUploading, setUploading] = useState(false);
  const [deadline] = useState(() => addDays(localDay(), USUAL_DAYS_AHEAD));
  const form = useForm(
    { title: '', description: '', pictures: [], widthBeads: '29', budgetFen: '', deadline },
    {
      title: readTitle,
      description: readDescription,
      widthBeads: (typed) => readNumber(typed, { language, ...WIDTH_LIMITS }),
      budgetFen: (typed) => readPrice(typed, language),
      deadline: (day) => readDeadline(day, localDay()),
    },
  );
  const release = useLeaveGuard(form.isDirty);

  const post = form.submit(async ({ pictures, ...fields }) => {
    const request = await commissionsApi.post({
      ...fields,
      imageIds: pictures.map(({ id }) => id),
    });
    await showRequest(request);
    feelSuccess();
    release();
    navigation.replace('RequestDetail', { requestId: request.id });
  });

  return (
    <Screen
      scroll
      width="form"
      title={t('commissions.post')}
      footer={
        <Button
          variant="filled"
          icon="megaphone-outline"
          label={t('commissions.form.submit')}
          busy={form.busy}
          disabled={isUploading}
          onPress={post}
        />
      }
    >
      <OfflineBanner />
      <Card form>
        <Field
          label={t('commissions.form.title')}
          placeholder={t('commissions.form.titleExample')}
          {...form.field('title')}
        />
        <Field
          multiline
          label={t('commissions.form.description')}
          placeholder={t('commissions.form.descriptionExample')}
          {...form.field('description')}
        />
        <PicturesField
          label={t('commissions.form.pictures')}
          hint={t('commissions.form.picturesHint')}
          pictures={form.values.pictures}
          max={MAX_REQUEST_IMAGES}
          onChange={(pictures) => form.set('pictures', pictures)}
          onBusy={setUploading}
        />
        <Field
          label={t('commissions.form.width')}
          hint={t('commissions.form.widthHint')}
          inputMode="numeric"
          {...form.field('widthBeads')}
        />
        <Field
          label={t('commissions.form.budget')}
          hint={t('commissions.form.budgetHint')}
          unit={t('commissions.yuan')}
          inputMode="decimal"
          {...form.field('budgetFen')}
        />
        <DeadlineField
          value={form.values.deadline}
          error={form.errors.deadline}
          onChange={(day) => form.set('deadline', day)}
        />
      </Card>
    </Screen>
  );
}
