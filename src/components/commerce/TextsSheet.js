// A sheet of text fields, which asks before typed text is thrown away.
import { useState } from 'react';
import { useForm } from '../../hooks/useForm.js';
import { confirmDiscard } from '../../stores/dialogStore.js';
import { Button } from '../Button.js';
import { Field } from '../Field.js';
import { Sheet } from '../overlays/Sheet.js';

function Opening({ fields, readers, initial, submitLabel, onSubmit, onClose, ...sheet }) {
  const names = Object.keys(fields);
  const form = useForm(
    Object.fromEntries(names.map((name) => [name, initial?.[name] ?? ''])),
    readers,
  );
  const submit = form.submit(async (values) => {
    await onSubmit(values);
    onClose();
  });
  async function leave() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }
  const footer = (
    <Button
      variant="filled"
      icon="checkmark"
      label={submitLabel}
      busy={form.busy}
      onPress={submit}
    />
  );
  return (
    <Sheet onClose={leave} footer={footer} {...sheet}>
      {names.map((name) => (
        <Field key={name} {...fields[name]} {...form.field(name)} />
      ))}
    </Sheet>
  );
}

/** `fields` holds each Field's props by name. Every opening starts afresh from `initial`. */
export function TextsSheet(props) {
  const [{ visible, openings }, setSeen] = useState({ visible: false, openings: 0 });
  if (props.visible !== visible) {
    setSeen({ visible: props.visible, openings: openings + Number(props.visible) });
  }
  return <Opening key={openings} {...props} />;
}
