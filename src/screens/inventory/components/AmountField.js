// An amount in beads or in grams, with what it comes to in the other unit.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gramsOf, readAmount, UNITS } from '../../../../core/stock/quantities.js';
import { ChipGroup } from '../../../components/Chip.js';
import { Field } from '../../../components/Field.js';
import { Fill, Row } from '../../../components/Row.js';
import { Text } from '../../../components/Text.js';
import { useStockWords } from '../../../hooks/useStockWords.js';

/** `form` has the values `amount` and `unit`. */
export function AmountField({ form, palette, label, ...field }) {
  const { t, i18n } = useTranslation();
  const words = useStockWords();
  const { amount, unit } = form.values;

  function conversion() {
    try {
      const count = readAmount(amount, { unit, palette, language: i18n.language });
      return `= ${unit === 'grams' ? words.beads(count) : words.grams(gramsOf(count, palette))}`;
    } catch {
      return `${words.beads(1000)} = ${words.grams(palette.gramsPer1000)}`;
    }
  }

  function chooseUnit(chosen) {
    form.set('unit', chosen);
    form.setError('amount', undefined);
  }

  return (
    <View>
      <Row>
        <Fill>
          <Text variant="label">{label}</Text>
        </Fill>
        <ChipGroup
          label={t('inventory.units.unit')}
          options={UNITS.map((value) => ({ value, label: t(`inventory.units.${value}`) }))}
          value={unit}
          onChange={chooseUnit}
        />
      </Row>
      <Field
        hideLabel
        label={label}
        hint={conversion()}
        unit={t(`inventory.suffix.${unit}`)}
        inputMode="decimal"
        enterKeyHint="done"
        {...form.field('amount')}
        {...field}
      />
    </View>
  );
}
