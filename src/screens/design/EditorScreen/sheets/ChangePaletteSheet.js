// Moves the pattern to another palette: choose it, look over the substitutions, then apply.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colorLabel, getPalette } from '../../../../../core/palettes/index.js';
import {
  changePalette,
  planSubstitutions,
  rateMatch,
} from '../../../../../core/pattern/recolor.js';
import { Badge } from '../../../../components/Badge.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { PalettePickerSheet } from '../../../../components/beads/PalettePickerSheet.js';
import { Button } from '../../../../components/Button.js';
import { Icon } from '../../../../components/Icon.js';
import { ListRow } from '../../../../components/ListRow.js';
import { Sheet } from '../../../../components/overlays/Sheet.js';
import { Row } from '../../../../components/Row.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { feelSuccess } from '../../../../services/haptics.js';
import { useEditor, useEditorPalette } from '../editorContext.js';
import { BeforeAndAfter } from './BeforeAndAfter.js';
import { PaletteSheet } from './PaletteSheet.js';

const MATCH_TONES = { same: 'success', close: 'text', different: 'warning' };

function SubstitutionRow({ from, to, count, onPress }) {
  const { t } = useTranslation();
  const match = rateMatch(from, to);
  const instead = t('editor.palette.insteadOf', { color: colorLabel(from) });
  return (
    <ListRow
      title={colorLabel(to)}
      subtitle={`${instead} · ${t('common.beads', { count })}`}
      left={
        <Row gap={0}>
          <Bead hex={from.hex} size={28} />
          <Icon name="chevron-forward" size={14} tone="muted" />
          <Bead hex={to.hex} size={28} />
        </Row>
      }
      right={<Badge label={t(`editor.palette.${match}`)} tone={MATCH_TONES[match]} />}
      onPress={onPress}
    />
  );
}

function Review({ plan, onChange, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const editor = useEditor();
  const picker = useSheet();
  const [edited, setEdited] = useState(null);
  const { before, after, substitutions } = plan;
  const palette = getPalette(after.paletteId);

  function apply() {
    sheet.onClose();
    feelSuccess();
    editor.edit('palette', (pattern) => (pattern === before ? after : pattern));
  }

  const substitute = (to) =>
    onChange(substitutions.map((row) => (row.from === edited.from ? { ...row, to } : row)));

  return (
    <Sheet
      flush
      title={t('editor.palette.changeTo', { palette: format.paletteName(palette) })}
      subtitle={t('editor.palette.reviewHint')}
      footer={
        <Button variant="filled" icon="checkmark" label={t('common.apply')} onPress={apply} />
      }
      {...sheet}
    >
      <BeforeAndAfter before={before} after={after} />
      {substitutions.map((row) => (
        <SubstitutionRow
          key={row.from.index}
          {...row}
          onPress={() => {
            setEdited(row);
            picker.open();
          }}
        />
      ))}
      {edited && (
        <PaletteSheet
          title={t('editor.color.replaceWith', { color: colorLabel(edited.from) })}
          palette={palette}
          value={edited.to.index}
          onChange={substitute}
          {...picker.props}
        />
      )}
    </Sheet>
  );
}

export function ChangePaletteSheet(sheet) {
  const { t } = useTranslation();
  const editor = useEditor();
  const current = useEditorPalette();
  const review = useSheet();
  const [plan, setPlan] = useState(null);

  const propose = (before, paletteId, substitutions) =>
    setPlan({ before, substitutions, after: changePalette(before, paletteId, substitutions) });

  function choose(paletteId) {
    if (paletteId === current.id) return;
    const { pattern, legend } = editor.store.getState();
    if (legend.length === 0) {
      editor.edit('palette', (blank) => changePalette(blank, paletteId, []));
      return;
    }
    propose(pattern, paletteId, planSubstitutions(pattern, paletteId));
    review.open();
  }

  return (
    <>
      <PalettePickerSheet
        title={t('editor.names.palette')}
        value={current.id}
        onChange={choose}
        {...sheet}
      />
      {plan && (
        <Review
          plan={plan}
          onChange={(substitutions) => propose(plan.before, plan.after.paletteId, substitutions)}
          {...review.props}
        />
      )}
    </>
  );
}
