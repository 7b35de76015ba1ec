// Import by share code: type, paste or scan it, look at the pattern, and save a copy.
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findCodeLink, formatCode, readShareCode } from '../../../../core/share/shareCode.js';
import { fromSnapshot } from '../../../../core/share/snapshot.js';
import { OfflineBanner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { Field } from '../../../components/Field.js';
import { Screen } from '../../../components/Screen.js';
import { useAction } from '../../../hooks/useAction.js';
import { useForm } from '../../../hooks/useForm.js';
import { shareApi } from '../../../services/api/shareApi.js';
import { feelSuccess } from '../../../services/haptics.js';
import { createPattern } from '../../../stores/patternStore.js';
import { showToast } from '../../../stores/toastStore.js';
import { CodeScanner } from './components/CodeScanner.js';
import { PasteButton } from './components/PasteButton.js';
import { SharedPreview } from './components/SharedPreview.js';

const FLUSH_RIGHT = { paddingRight: 0 };

function ImportCode({ linkedCode, onSaved }) {
  const { t } = useTranslation();
  const form = useForm({ code: linkedCode ?? '' });
  const [shared, setShared] = useState(null);

  const [find, finding] = useAction(async (typed) => {
    try {
      setShared(await shareApi.open(readShareCode(typed)));
    } catch (error) {
      form.setError('code', error);
    }
  });

  function enter(text) {
    form.set('code', findCodeLink(text) ?? text);
    find(text);
  }

  const followLink = useEffectEvent(() => linkedCode && find(linkedCode));
  useEffect(() => {
    followLink();
  }, []);

  const [save, saving] = useAction(async () => {
    const patternId = await createPattern({ ...fromSnapshot(shared.snapshot), source: 'import' });
    feelSuccess();
    showToast(t('share.saved'));
    onSaved(patternId);
  });

  if (shared) {
    return (
      <Screen
        scroll
        width="form"
        title={t('patterns.importCode')}
        subtitle={formatCode(shared.code)}
        onBack={() => setShared(null)}
        footer={
          <Button
            variant="filled"
            icon="download-outline"
            label={t('share.saveCopy')}
            busy={saving}
            onPress={save}
          />
        }
      >
        <SharedPreview shared={shared} />
      </Screen>
    );
  }

  const submit = () => enter(form.values.code);
  return (
    <Screen
      scroll
      width="form"
      title={t('patterns.importCode')}
      footer={
        <Button
          variant="filled"
          icon="search-outline"
          label={t('share.find')}
          busy={finding}
          onPress={submit}
        />
      }
    >
      <OfflineBanner />
      <Card form>
        <Field
          label={t('share.title')}
          hint={t('share.codeHint')}
          placeholder="ABCD-2345"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          enterKeyHint="search"
          onSubmitEditing={submit}
          boxStyle={FLUSH_RIGHT}
          after={<PasteButton compact variant="plain" onPaste={enter} />}
          {...form.field('code')}
        />
      </Card>
      <CodeScanner onCode={enter} />
    </Screen>
  );
}

export function ImportCodeScreen({ route, navigation }) {
  const code = route.params?.code;
  // A link that is opened while this screen is up starts it afresh.
  return (
    <ImportCode
      key={code}
      linkedCode={code}
      onSaved={(patternId) => navigation.replace('Editor', { patternId })}
    />
  );
}
