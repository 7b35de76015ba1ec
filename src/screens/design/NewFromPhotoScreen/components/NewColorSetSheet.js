// Picks colors one by one and saves them under a name.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readText } from '../../../../../core/text/readText.js';
import { ColorPickerSheet } from '../../../../components/beads/ColorPickerSheet.js';
import { Button } from '../../../../components/Button.js';
import { saveColorSet } from '../../../../stores/colorSetStore.js';
import { askText } from '../../../../stores/dialogStore.js';

const MAX_NAME_LENGTH = 40;

export function NewColorSetSheet({ palette, inUse, onSaved, ...sheet }) {
  const { t } = useTranslation();
  const [indexes, setIndexes] = useState([]);
  const toggle = ({ index }) =>
    setIndexes(
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );
  const addInUse = () => setIndexes([...new Set([...indexes, ...inUse.map(({ index }) => index)])]);

  async function save() {
    const name = await askText({
      title: t('convert.nameSet'),
      label: t('patterns.name'),
      read: (typed) => readText(typed, { max: MAX_NAME_LENGTH }),
    });
    if (!name) return;
    sheet.onClose();
    setIndexes([]);
    onSaved(saveColorSet({ name, paletteId: palette.id, indexes }));
  }

  return (
    <ColorPickerSheet
      title={t('convert.newSet')}
      subtitle={t('common.colors', { count: indexes.length })}
      colors={palette.colors}
      selected={indexes}
      onPick={toggle}
      footer={
        <>
          <Button
            compact
            variant="soft"
            icon="add"
            label={t('convert.addInUse')}
            onPress={addInUse}
          />
          <Button
            variant="filled"
            icon="checkmark"
            label={t('convert.saveSet')}
            disabled={indexes.length === 0}
            onPress={save}
          />
        </>
      }
      {...sheet}
    />
  );
}
