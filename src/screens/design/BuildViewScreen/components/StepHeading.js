// Names the lit color and its count, and opens the map when there are several boards.
import { useTranslation } from 'react-i18next';
import { colorAt, colorLabel, getPalette } from '../../../../../core/palettes/index.js';
import { totalBeads } from '../../../../../core/pattern/countColors.js';
import { Chip } from '../../../../components/Chip.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { useStyles } from '../styles.js';
import { BoardMapSheet } from './BoardMapSheet.js';

export function StepHeading({ pattern, build }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const map = useSheet();
  const { boards, board, step } = build;
  const color = step && colorAt(getPalette(pattern.paletteId), step.index);
  return (
    <Row style={styles.heading}>
      <Fill aria-live="polite">
        <Text role="heading" variant="strong" numberOfLines={1}>
          {color ? colorLabel(color) : t('build.allColors')}
        </Text>
        <Text variant="note" tone="muted" numberOfLines={1}>
          {t('common.beads', { count: totalBeads(step ? [step] : board.steps) })}
        </Text>
      </Fill>
      {boards.length > 1 && (
        <Chip
          icon="grid-outline"
          label={t('build.boardOf', { number: board.number, total: boards.length })}
          onPress={map.open}
        />
      )}
      <BoardMapSheet pattern={pattern} build={build} {...map.props} />
    </Row>
  );
}
