// Starts an empty pattern: a board's size or any other, and the beads to draw with.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getPalette } from '../../../core/palettes/index.js';
import { boardPresets, DEFAULT_BOARD_ID } from '../../../core/pattern/boards.js';
import { MAX_HEIGHT, MAX_TITLE_LENGTH, MAX_WIDTH } from '../../../core/pattern/limits.js';
import { sizeReaders } from '../../../core/pattern/sizeReaders.js';
import { readText } from '../../../core/text/readText.js';
import { PaletteField } from '../../components/beads/PalettePickerSheet.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ChipGroup } from '../../components/Chip.js';
import { Field, FieldFrame } from '../../components/Field.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { useForm } from '../../hooks/useForm.js';
import { useDesignPreferences } from '../../stores/designPreferences.js';
import { createPattern } from '../../stores/patternStore.js';
import { space } from '../../theme/index.js';
import { useFreeTitle } from './useFreeTitle.js';

const sizeOf = ({ width, height }) => `${width}×${height}`;

export function NewBlankScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const paletteId = useDesignPreferences((preferences) => preferences.paletteId);
  const freeTitle = useFreeTitle();
  const form = useForm(
    { width: '29', height: '29', title: '' },
    {
      ...sizeReaders(i18n.language),
      title: (typed) => readText(typed, { max: MAX_TITLE_LENGTH, required: false }) || freeTitle,
    },
  );
  const presets = boardPresets(getPalette(paletteId));
  const presetOf = (size) => presets.find((preset) => sizeOf(preset) === size);

  function applyPreset(size) {
    form.set('width', String(presetOf(size).width));
    form.set('height', String(presetOf(size).height));
  }

  const create = form.submit(async (fields) => {
    const patternId = await createPattern({
      ...fields,
      paletteId,
      boardId: presetOf(sizeOf(fields))?.boardId ?? DEFAULT_BOARD_ID,
      cells: new Uint16Array(fields.width * fields.height),
      source: 'draw',
    });
    navigation.replace('Editor', { patternId });
  });

  const side = (name) => (
    <Field
      label={t(`patterns.${name}`)}
      inputMode="numeric"
      selectTextOnFocus
      style={styles.side}
      {...form.field(name)}
    />
  );

  return (
    <Screen
      scroll
      width="form"
      title={t('patterns.newBlank')}
      footer={
        <Button
          variant="filled"
          icon="mci:pencil"
          label={t('patterns.startDrawing')}
          busy={form.busy}
          onPress={create}
        />
      }
    >
      <Card form>
        <PaletteField
          label={`1. ${t('patterns.beads')}`}
          value={paletteId}
          onChange={(id) => useDesignPreferences.setState({ paletteId: id })}
        />
        <FieldFrame
          label={`2. ${t('patterns.size')}`}
          hint={t('patterns.sizeHint', { width: MAX_WIDTH, height: MAX_HEIGHT })}
        >
          <ChipGroup
            label={t('patterns.size')}
            options={presets.map(sizeOf).map((size) => ({ value: size, label: size }))}
            value={sizeOf(form.values)}
            onChange={applyPreset}
          />
          <Row gap={space.md} style={styles.sides}>
            {side('width')}
            {side('height')}
          </Row>
        </FieldFrame>
        <Field
          label={`3. ${t('patterns.name')}`}
          placeholder={freeTitle}
          onSubmitEditing={create}
          {...form.field('title')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ sides: { alignItems: 'flex-start' }, side: { flex: 1 } });
