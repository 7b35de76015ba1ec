// Import from a Xiaohongshu post: paste its share text, and New from photo opens on its picture.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Problem } from '../../../../core/Problem.js';
import { findPostLink } from '../../../../core/share/postLink.js';
import { Banner, OfflineBanner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Field, FieldFrame } from '../../../components/Field.js';
import { Screen } from '../../../components/Screen.js';
import { Text } from '../../../components/Text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useForm } from '../../../hooks/useForm.js';
import { usePicturePicker } from '../../../hooks/usePicturePicker.js';
import { shareApi } from '../../../services/api/shareApi.js';
import { describeError } from '../../../services/describeError.js';
import { openPicture } from '../../../services/pictures/openPicture.js';
import { PasteButton } from './components/PasteButton.js';
import { PostToPattern } from './components/PostToPattern.js';

async function fetchPicture(link) {
  const { type, base64, width, height } = await shareApi.importLink(link.url);
  return openPicture({ uri: `data:${type};base64,${base64}`, width, height });
}

export function ImportLinkScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ text: '' });
  const [failure, setFailure] = useState(null);

  // The user may have left while the picture was on its way.
  const convert = (picture, source) =>
    navigation.isFocused() && navigation.replace('NewFromPhoto', { picture, source });
  const picker = usePicturePicker((picture) => convert(picture, 'photo'));

  const [importFrom, importing] = useAction(async (text) => {
    Keyboard.dismiss();
    form.set('text', text);
    setFailure(null);
    const link = findPostLink(text);
    if (link) return fetchPicture(link).then((picture) => convert(picture, 'link'), setFailure);
    form.setError('text', new Problem('share.noLink'));
    if (text.trim()) setFailure(new Problem('share.linkUnreadable'));
  });

  const footer = (
    <>
      {failure && <Banner tone="danger" message={describeError(failure)} />}
      {failure && (
        <Button
          icon="images-outline"
          label={t('pictures.gallery')}
          busy={picker.busy}
          onPress={() => picker.pickFrom('gallery')}
        />
      )}
      <Button
        variant="filled"
        icon="download-outline"
        label={t('share.getPicture')}
        busy={importing}
        onPress={() => importFrom(form.values.text)}
      />
    </>
  );
  return (
    <Screen
      scroll
      width="form"
      title={t('patterns.fromLink')}
      subtitle={t('share.platform')}
      footer={footer}
    >
      <OfflineBanner />
      <Card form>
        <PostToPattern />
        <FieldFrame label={t('share.copyStep')}>
          <Text variant="subtitle" tone="muted">
            {t('share.copyStepHint')}
          </Text>
        </FieldFrame>
        <Field
          multiline
          label={t('share.pasteStep')}
          hint={t('share.pasteStepHint')}
          placeholder="http://xhslink.com/…"
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => setFailure(null)}
          {...form.field('text')}
        />
        <PasteButton variant="soft" disabled={importing} onPaste={importFrom} />
      </Card>
      <Text variant="note" tone="muted" align="center">
        {t('share.linkNote')}
      </Text>
    </Screen>
  );
}
