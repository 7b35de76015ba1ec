// Shows the question from dialogStore over whichever layer is on top.
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useForm } from '../../hooks/useForm.js';
import { useDialogs } from '../../stores/dialogStore.js';
import { useLayers } from '../../stores/layerStore.js';
import { makeStyles, radius, space } from '../../theme/index.js';
import { Button } from '../Button.js';
import { Field } from '../Field.js';
import { Text } from '../Text.js';
import { LayerContext, ModalLayer } from './ModalLayer.js';

function TextAnswer({ field: { initialValue = '', read, ...input }, confirmLabel, onAnswer }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const form = useForm({ text: initialValue }, { text: read });
  const submit = form.submit(({ text }) => onAnswer(text));
  return (
    <>
      <Field
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
        style={styles.spaced}
        {...input}
        {...form.field('text')}
      />
      <Button variant="filled" label={confirmLabel ?? t('common.save')} onPress={submit} />
    </>
  );
}

function Dialog({ title, message, choices = [], field, confirmLabel, cancelLabel, answer }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [given, setGiven] = useState(null);
  const give = (value) => setGiven((first) => first ?? { value });
  return (
    <ModalLayer
      visible={!given}
      onClose={() => give(null)}
      onHidden={() => answer(given.value)}
      rise={16}
      style={styles.layer}
      panelStyle={styles.dialog}
    >
      <ScrollView
        role="alertdialog"
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(message) && <Text tone="muted">{message}</Text>}
        </View>
        {field && <TextAnswer field={field} confirmLabel={confirmLabel} onAnswer={give} />}
        {choices.map(({ value, ...button }) => (
          <Button key={button.label} onPress={() => give(value)} {...button} />
        ))}
        <Button
          variant="plain"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => give(null)}
        />
      </ScrollView>
    </ModalLayer>
  );
}

export function DialogHost() {
  const layer = useContext(LayerContext);
  const dialog = useDialogs(({ waiting }) => waiting[0]);
  const isOnTop = useLayers(({ stack }) => stack.at(-1) === layer.id);
  // Once shown, the dialog is itself the top layer, so the host remembers that it took it.
  const [takenId, setTakenId] = useState(null);
  if (dialog && isOnTop && layer.isOpen && takenId !== dialog.id) setTakenId(dialog.id);
  return dialog && dialog.id === takenId ? <Dialog key={dialog.id} {...dialog} /> : null;
}

const useStyles = makeStyles((theme) => ({
  layer: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.xl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    marginVertical: space.xxl,
    borderRadius: radius.form,
    backgroundColor: theme.card,
  },
  content: { padding: space.xl - space.xs, paddingBottom: space.md, gap: space.sm },
  words: { gap: space.sm, marginBottom: space.sm },
  spaced: { marginBottom: space.sm },
}));
