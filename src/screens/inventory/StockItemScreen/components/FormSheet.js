// A sheet around a form. It opens when mounted, and asks before it drops what was typed.
import { useState } from 'react';
import { Button } from '../../../../components/Button.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { confirmDiscard } from '../../../../stores/dialogStore.js';

export function FormSheet({ form, hasInput, submitLabel, onSubmit, ...sheet }) {
  const [visible, setVisible] = useState(true);
  const close = async () => {
    if (!hasInput || (await confirmDiscard())) setVisible(false);
  };
  const submit = form.submit(async (values) => {
    await onSubmit(values);
    setVisible(false);
  });
  const footer = (
    <Button
      variant="filled"
      icon="checkmark"
      label={submitLabel}
      busy={form.busy || !visible}
      onPress={submit}
    />
  );
  return <Sheet visible={visible} onClose={close} footer={footer} {...sheet} />;
}
