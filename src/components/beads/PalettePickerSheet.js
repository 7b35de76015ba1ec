// Chooses one of the built-in palettes, grouped by brand.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sampleColors } from '../../../core/palettes/hues.js';
import { getPalette, PALETTES } from '../../../core/palettes/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSheet } from '../../hooks/useSheet.js';
import { makeStyles, radius, space } from '../../theme/index.js';
import { SelectField } from '../Field.js';
import { SectionTitle } from '../ListRow.js';
import { ChoiceRow } from '../overlays/ChoiceSheet.js';
import { Sheet } from '../overlays/Sheet.js';

function Swatches({ colors }) {
  const styles = useStyles();
  return (
    <View style={styles.swatches}>
      {sampleColors(colors, 9).map((color) => (
        <View key={color.index} style={[styles.swatch, { backgroundColor: color.hex }]} />
      ))}
    </View>
  );
}

function Brands({ palettes, value, onPick }) {
  const styles = useStyles();
  const format = useFormat();
  const { t } = useTranslation();
  return palettes.map((palette, position) => (
    <View key={palette.id}>
      {palette.brand !== palettes[position - 1]?.brand && (
        <SectionTitle style={styles.brand}>{format.brand(palette)}</SectionTitle>
      )}
      <ChoiceRow
        label={format.paletteName(palette)}
        subtitle={`${format.beadSize(palette.beadSizeMm)} · ${t('common.colors', { count: palette.colors.length })}`}
        left={<Swatches colors={palette.colors} />}
        checked={palette.id === value}
        onPress={() => onPick(palette.id)}
      />
    </View>
  ));
}

/** Children come before the brands. */
export function PalettePickerSheet({ palettes = PALETTES, value, onChange, children, ...sheet }) {
  const { t } = useTranslation();
  const pick = (paletteId) => {
    sheet.onClose();
    onChange(paletteId);
  };
  return (
    <Sheet
      flush
      title={t('patterns.choosePalette')}
      subtitle={t('patterns.choosePaletteHint')}
      {...sheet}
    >
      {children}
      <Brands palettes={palettes} value={value} onPick={pick} />
    </Sheet>
  );
}

export function PaletteField({ label, value, onChange }) {
  const format = useFormat();
  const sheet = useSheet();
  return (
    <>
      <SelectField label={label} value={format.palette(getPalette(value))} onPress={sheet.open} />
      <PalettePickerSheet value={value} onChange={onChange} {...sheet.props} />
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  brand: { paddingHorizontal: space.lg, paddingBottom: 0, marginTop: space.sm },
  swatches: { width: 43, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
  swatch: {
    width: 13,
    height: 13,
    borderRadius: radius.round,
    borderWidth: 0.5,
    borderColor: theme.rim,
  },
}));
