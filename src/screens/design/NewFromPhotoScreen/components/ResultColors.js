// The result's colors. Tapping one leaves it out, swaps it or keeps it; tapping the change takes it back.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { colorAt, colorLabel, getPalette } from '../../../../../core/palettes/index.js';
import { BeadButton } from '../../../../components/beads/BeadButton.js';
import { ColorPickerSheet } from '../../../../components/beads/ColorPickerSheet.js';
import { Chip } from '../../../../components/Chip.js';
import { FieldFrame } from '../../../../components/Field.js';
import { ActionSheet } from '../../../../components/overlays/ActionSheet.js';
import { Row } from '../../../../components/Row.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useSheet } from '../../../../hooks/useSheet.js';

export function ResultColors({ choices: { colorEdits }, change, result }) {
  const { t } = useTranslation();
  const format = useFormat();
  const menu = useSheet();
  const swapPicker = useSheet();
  const palette = getPalette(result.paletteId);
  const [chosen, setChosen] = useState(palette.colors[0]);

  const isKept = (index) => colorEdits.some((edit) => edit.kind === 'kept' && edit.index === index);
  const add = (kind, replacement) =>
    change({ colorEdits: [...colorEdits, { kind, index: chosen.index, replacement }] });
  const describe = ({ kind, index, replacement }) =>
    t(`convert.edits.${kind}`, {
      code: colorAt(palette, index).code,
      other: colorAt(palette, replacement)?.code,
    });

  function openMenu(color) {
    setChosen(color);
    menu.open();
  }

  function swap(replacement) {
    swapPicker.close();
    if (replacement !== chosen) add('swapped', replacement.index);
  }

  const actions = [
    {
      label: t('convert.leaveOut'),
      subtitle: t('convert.leaveOutHint'),
      icon: 'close-circle-outline',
      onPress: () => add('leftOut'),
    },
    {
      label: t('convert.swap'),
      subtitle: t('convert.swapHint'),
      icon: 'swap-horizontal',
      onPress: swapPicker.open,
    },
    !isKept(chosen.index) && {
      label: t('convert.keep'),
      subtitle: t('convert.keepHint'),
      icon: 'lock-closed-outline',
      onPress: () => add('kept'),
    },
  ];
  return (
    <FieldFrame hint={t('convert.tapColor')}>
      <FlatList
        horizontal
        data={result.legend}
        keyExtractor={({ index }) => String(index)}
        initialNumToRender={7}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item: { index, count } }) => (
          <BeadButton
            color={colorAt(palette, index)}
            note={format.number(count)}
            mark={isKept(index) ? 'lock-closed' : undefined}
            onPress={() => openMenu(colorAt(palette, index))}
          />
        )}
      />
      {colorEdits.length > 0 && (
        <Row wrap>
          {colorEdits.map((edit, position) => (
            <Chip
              key={position}
              icon="arrow-undo-outline"
              label={describe(edit)}
              onPress={() => change({ colorEdits: colorEdits.filter((other) => other !== edit) })}
            />
          ))}
        </Row>
      )}
      <ActionSheet title={colorLabel(chosen)} actions={actions} {...menu.props} />
      <ColorPickerSheet
        title={t('convert.swapFor', { code: chosen.code })}
        colors={palette.colors}
        selected={[chosen.index]}
        onPick={swap}
        {...swapPicker.props}
      />
    </FieldFrame>
  );
}
