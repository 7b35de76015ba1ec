// Narrows the palette to a retail kit or a saved choice, or widens it with special finishes.
import { useTranslation } from 'react-i18next';
import { getPalette, KITS } from '../../../../../core/palettes/index.js';
import { Chip } from '../../../../components/Chip.js';
import { FieldFrame, SelectField } from '../../../../components/Field.js';
import { IconButton } from '../../../../components/IconButton.js';
import { ListRow } from '../../../../components/ListRow.js';
import { ChoiceRow } from '../../../../components/overlays/ChoiceSheet.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { Fill, Row } from '../../../../components/Row.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { deleteColorSet, useColorSets } from '../../../../stores/colorSetStore.js';
import { confirm } from '../../../../stores/dialogStore.js';
import { NewColorSetSheet } from './NewColorSetSheet.js';

const limitTo = ({ id, name, indexes }) => ({ id, label: name, indexes });

export function LimitField({ choices: { paletteId, limit }, change, result }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const newSet = useSheet();
  const palette = getPalette(paletteId);
  const sets = useColorSets((state) => state.sets).filter((set) => set.paletteId === paletteId);
  const kits = KITS.filter((kit) => getPalette(kit.paletteId).brand === palette.brand);

  function choice(option, { subtitle, ...changes } = {}) {
    const pick = () => {
      sheet.close();
      change({ ...changes, limit: option });
    };
    return (
      <ChoiceRow
        key={option?.id}
        label={option?.label ?? t('convert.wholePalette')}
        subtitle={subtitle}
        checked={limit?.id === option?.id}
        onPress={pick}
      />
    );
  }

  async function remove({ id, name }) {
    if (
      !(await confirm({
        title: t('convert.deleteSet', { name }),
        confirmLabel: t('common.delete'),
        destructive: true,
      }))
    )
      return;
    deleteColorSet(id);
    if (limit?.id === id) change({ limit: null });
  }

  function startNewSet() {
    sheet.close();
    newSet.open();
  }

  return (
    <>
      <SelectField
        label={t('convert.limit')}
        value={limit?.label ?? t('convert.wholePalette')}
        onPress={sheet.open}
      />
      <Sheet flush title={t('convert.limit')} {...sheet.props}>
        {choice(null)}
        {sets.map((set) => (
          <Row key={set.id} gap={0}>
            <Fill>
              {choice(limitTo(set), {
                subtitle: t('common.colors', { count: set.indexes.length }),
              })}
            </Fill>
            <IconButton
              icon="trash-outline"
              size={20}
              tone="muted"
              label={t('convert.deleteSet', { name: set.name })}
              onPress={() => remove(set)}
            />
          </Row>
        ))}
        <ListRow title={t('convert.newSet')} onPress={startNewSet} />
        {kits.map((kit) =>
          choice(
            {
              id: `kit ${kit.size}`,
              label: t('convert.kit', { size: kit.size }),
              codes: kit.codes,
            },
            { paletteId: kit.paletteId },
          ),
        )}
      </Sheet>
      <NewColorSetSheet
        key={paletteId}
        palette={palette}
        inUse={result?.legend ?? []}
        onSaved={(set) => change({ limit: limitTo(set) })}
        {...newSet.props}
      />
    </>
  );
}

export function FinishChoices({ choices: { paletteId, limit, finishes }, change }) {
  const { t } = useTranslation();
  const available = new Set(getPalette(paletteId).colors.map((color) => color.finish));
  available.delete('solid');
  // A saved choice names its colors one by one, whatever their finish.
  if (available.size === 0 || limit?.indexes) return null;
  const toggle = (finish) =>
    change({
      finishes: finishes.includes(finish)
        ? finishes.filter((other) => other !== finish)
        : [...finishes, finish],
    });
  return (
    <FieldFrame label={t('convert.finishes')} hint={t('convert.finishesHint')}>
      <Row wrap style={{ rowGap: 0 }}>
        {[...available].map((finish) => (
          <Chip
            key={finish}
            role="checkbox"
            aria-checked={finishes.includes(finish)}
            label={t(`patterns.finishes.${finish}`)}
            selected={finishes.includes(finish)}
            onPress={() => toggle(finish)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
