// Spells out one row in large type: pegs to skip and beads to place, from left to right.
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { nextRow, runsInRow } from '../../../../../core/build/runs.js';
import { colorAt, getPalette } from '../../../../../core/palettes/index.js';
import { EMPTY } from '../../../../../core/pattern/limits.js';
import { CanvasBar } from '../../../../components/BeadCanvas/CanvasBar.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { Button } from '../../../../components/Button.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useStyles } from '../styles.js';

function Run({ index, length, palette, withCode }) {
  const { t } = useTranslation();
  if (index === EMPTY) {
    return (
      <Text role="listitem" variant="subtitle" tone="muted">
        {t('build.skip', { pegs: length })}
      </Text>
    );
  }
  const { hex, code } = colorAt(palette, index);
  return (
    <Row accessible role="listitem" aria-label={`${length} × ${code}`} gap={3}>
      <Bead hex={hex} size={16} />
      <Text variant="strong">{withCode ? `${length} × ${code}` : length}</Text>
    </Row>
  );
}

export function RowReader({ build: { board, color, row, readRow } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (row === null) {
    return (
      <CanvasBar compact>
        <Button
          compact
          variant="plain"
          icon="reorder-four-outline"
          label={t('build.readRows')}
          onPress={() => readRow(nextRow(board, -1, 1, color))}
        />
      </CanvasBar>
    );
  }

  const runs = runsInRow(board, row, color);
  const palette = getPalette(board.paletteId);
  const stepTo = (direction) => {
    const target = nextRow(board, row, direction, color);
    return { disabled: target === null, onPress: () => readRow(target) };
  };
  return (
    <CanvasBar>
      <IconButton icon="chevron-up" label={t('build.previousRow')} {...stepTo(-1)} />
      <Fill aria-live="polite">
        <Text variant="tag" style={styles.rowName}>
          {t('build.row', { row: row + 1 })}
        </Text>
        <ScrollView key={row} horizontal role="list" contentContainerStyle={styles.runs}>
          {runs.map(({ start, ...run }) => (
            <Run key={start} palette={palette} withCode={color === null} {...run} />
          ))}
          {runs.length === 0 && (
            <Text variant="subtitle" tone="muted">
              {t('build.nothingInRow')}
            </Text>
          )}
        </ScrollView>
      </Fill>
      <IconButton icon="chevron-down" variant="soft" label={t('build.nextRow')} {...stepTo(1)} />
    </CanvasBar>
  );
}
