// Which colors to add: picked one by one, the whole palette, or those of a retail kit.
import { useTranslation } from 'react-i18next';
import { colorLabel } from '../../../../../core/palettes/index.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { ColorPickerSheet } from '../../../../components/beads/ColorPickerSheet.js';
import { Button } from '../../../../components/Button.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { FieldFrame, SelectField } from '../../../../components/Field.js';
import { ChoiceSheet } from '../../../../components/overlays/ChoiceSheet.js';
import { Text } from '../../../../components/Text.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { BeadLine } from '../../components/BeadLine.js';
import { kitsOf } from '../useAddStockForm.js';

export function ColorsStep({ form, palette, beads }) {
  const { t } = useTranslation();
  const picker = useSheet();
  const kitSheet = useSheet();
  const { mode, indexes, kitSize } = form.values;
  const kits = kitsOf(palette);
  const modes = ['pick', 'palette', ...(kits.length ? ['kit'] : [])];
  const colors = beads.map((bead) => bead.color);
  const label = `2. ${t('inventory.list.colors')}`;
  const counted = (count) => t('common.colors', { count });
  const picked = colors.length === 1 ? colorLabel(colors[0]) : counted(colors.length);
  const toggle = ({ index }) =>
    form.set(
      'indexes',
      indexes.includes(index) ? indexes.filter((other) => other !== index) : [...indexes, index],
    );

  return (
    <FieldFrame label={label}>
      <ChipGroup
        label={label}
        options={modes.map((value) => ({ value, label: t(`inventory.add.modes.${value}`) }))}
        value={mode}
        onChange={(chosen) => form.set('mode', chosen)}
      />
      {mode === 'pick' && (
        <SelectField
          hideLabel
          label={t('inventory.list.colors')}
          value={colors.length ? picked : t('inventory.add.choose')}
          left={colors.length === 1 && <Bead hex={colors[0].hex} size={26} />}
          error={form.errors.indexes}
          onPress={picker.open}
        />
      )}
      {mode === 'kit' && (
        <SelectField
          hideLabel
          label={t('inventory.add.modes.kit')}
          value={counted(kitSize)}
          onPress={kitSheet.open}
        />
      )}
      {mode === 'palette' && <Text tone="muted">{counted(colors.length)}</Text>}
      {colors.length > 1 && <BeadLine colors={colors} />}

      <ColorPickerSheet
        title={t('inventory.add.choose')}
        subtitle={colors.length ? picked : t('inventory.add.chooseHint')}
        colors={palette.colors}
        selected={indexes}
        onPick={toggle}
        footer={<Button variant="filled" label={t('common.done')} onPress={picker.close} />}
        {...picker.props}
      />
      <ChoiceSheet
        title={t('inventory.add.modes.kit')}
        subtitle={t('inventory.add.kitCredit')}
        options={kits.map(({ size }) => ({ value: size, label: counted(size) }))}
        value={kitSize}
        onChange={(size) => form.set('kitSize', size)}
        {...kitSheet.props}
      />
    </FieldFrame>
  );
}
