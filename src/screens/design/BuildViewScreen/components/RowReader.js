// Spells out one row in large type: pegs to skip and beads to place, from left to right.
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { nextRow, runsInRow } from '../../../../../core/build/runs.js';
import { colorAt, colorLabel, getPalette } from '../../../../../core/palettes/index.js';
import { EMPTY } from '../../../../../core/pattern/limits.js';
import { Bead } from '../../../../components/beads/Bead.js';
import { Button } from '../../../../components/Button.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useStyles } from '../styles.js';
import { NextAction } from './NextAction.js';

function Run({ index, length, palette, withCode }) {
  const styles = useStyles();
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
    <Row accessible role="listitem" aria-label={`${length} × ${code}`} gap={5} style={styles.run}>
      <Bead hex={hex} size={18} />
      <Text variant="strong">{withCode ? `${length} × ${code}` : length}</Text>
    </Row>
  );
}

export function RowReader({ build }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { board, color, row, readRow } = build;
  const palette = getPalette(board.paletteId);
  const runs = runsInRow(board, row, color);
  const [previous, next] = [-1, 1].map((direction) => nextRow(board, row, direction, color));
  return (
    <>
      <Row style={styles.heading}>
        <Fill>
          <Text role="heading" variant="strong">
            {t('build.row', { row: row + 1 })}
          </Text>
          <Text variant="note" tone="muted" numberOfLines={1}>
            {color ? colorLabel(colorAt(palette, color)) : t('build.allColors')}
          </Text>
        </Fill>
        <IconButton
          icon="chevron-up"
          variant="soft"
          label={t('build.previousRow')}
          disabled={previous === null}
          onPress={() => readRow(previous)}
        />
        <IconButton
          icon="close"
          variant="soft"
          label={t('build.backToColors')}
          onPress={() => readRow(null)}
        />
      </Row>
      <ScrollView key={row} style={styles.steps}>
        <Row wrap role="list" aria-live="polite" gap={6} style={styles.runs}>
          {runs.map(({ start, ...run }) => (
            <Run key={start} palette={palette} withCode={color === null} {...run} />
          ))}
          {runs.length === 0 && <Text tone="muted">{t('build.nothingInRow')}</Text>}
        </Row>
      </ScrollView>
      {next === null ? (
        <NextAction build={build} />
      ) : (
        <Button
          variant="soft"
          icon="chevron-down"
          label={t('build.nextRow')}
          onPress={() => readRow(next)}
          style={styles.action}
        />
      )}
    </>
  );
}
