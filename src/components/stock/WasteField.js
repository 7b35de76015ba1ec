// The waste allowance. A valid value is kept at once, for Check stock and the shopping list alike.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { readWastePercent } from '../../../core/stock/quantities.js';
import { describeError } from '../../services/describeError.js';
import { useStockSettings } from '../../stores/stockSettingsStore.js';
import { Field } from '../Field.js';

export function WasteField() {
  const { t, i18n } = useTranslation();
  const kept = useStockSettings((settings) => settings.wastePercent);
  const [draft, setDraft] = useState(null);

  function type(text) {
    const before = draft?.before ?? kept;
    try {
      useStockSettings.setState({ wastePercent: readWastePercent(text, i18n.language) });
      setDraft({ text, before });
    } catch (error) {
      // Typing "150" passes through "15", which was never meant.
      useStockSettings.setState({ wastePercent: before });
      setDraft({ text, before, error: text && describeError(error) });
    }
  }

  return (
    <Field
      label={t('inventory.waste')}
      unit="%"
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={draft?.text ?? String(kept)}
      error={draft?.error}
      onChangeText={type}
      onBlur={() => setDraft(null)}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { width: 96 } });
