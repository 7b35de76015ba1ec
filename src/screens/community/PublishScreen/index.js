// Publishes a pattern as a work: its picture, a few words, and whether others may import it.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasBeads } from '../../../../core/community/rules.js';
import { OfflineBanner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Field } from '../../../components/Field.js';
import { Screen } from '../../../components/Screen.js';
import { EmptyState, ErrorState } from '../../../components/States.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { Text } from '../../../components/Text.js';
import { usePattern } from '../../../hooks/usePattern.js';
import { PictureStep } from './components/PictureStep.js';
import { usePublishForm } from './usePublishForm.js';

function PublishForm({ pattern }) {
  const { t } = useTranslation();
  const { form, busy, submit } = usePublishForm(pattern);
  const title = t('community.publish.action');
  return (
    <Screen
      scroll
      width="form"
      title={title}
      footer={
        <Button
          variant="filled"
          icon="paper-plane-outline"
          label={title}
          busy={busy}
          onPress={submit}
        />
      }
    >
      <OfflineBanner />
      <Card form>
        <PictureStep pattern={pattern} form={form} />
        <Field label={`2. ${t('community.publish.title')}`} {...form.field('title')} />
        <Field
          multiline
          label={`3. ${t('community.publish.caption')}`}
          placeholder={t('community.publish.captionHint')}
          {...form.field('caption')}
        />
        <SwitchRow
          flush
          title={t('community.publish.allowImport')}
          subtitle={t('community.publish.allowImportHint')}
          value={form.values.allowImport}
          onChange={(allowed) => form.set('allowImport', allowed)}
        />
      </Card>
      <Text variant="note" tone="muted" align="center">
        {t('community.publish.note')}
      </Text>
    </Screen>
  );
}

export function PublishScreen({ route }) {
  const { t } = useTranslation();
  // Kept as first opened: signing in half-way switches to the account's own patterns.
  const [{ pattern, error }] = useState(usePattern(route.params.patternId));
  if (pattern && hasBeads(pattern)) return <PublishForm pattern={pattern} />;
  return (
    <Screen title={t('community.publish.action')}>
      {error ? (
        <ErrorState error={error} />
      ) : (
        <EmptyState
          icon="grid-outline"
          title={t('community.publish.noBeads')}
          message={t('community.errors.emptyPattern')}
        />
      )}
    </Screen>
  );
}
