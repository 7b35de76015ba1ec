// The pattern as it would be generated, with its facts. Holding the button shows the original instead.
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { EMPTY } from '../../../../../core/pattern/limits.js';
import { containIn } from '../../../../../core/picture/crop.js';
import { BeadCanvas } from '../../../../components/BeadCanvas/index.js';
import { ColorStrip } from '../../../../components/beads/ColorStrip.js';
import { Card } from '../../../../components/Card.js';
import { ProgressBar } from '../../../../components/ProgressBar.js';
import { LoadingState } from '../../../../components/States.js';
import { Text } from '../../../../components/Text.js';
import { useMeasuredSize } from '../../../../hooks/useMeasuredSize.js';
import { usePatternFacts } from '../../../../hooks/usePatternFacts.js';
import { describeError } from '../../../../services/describeError.js';
import { makeStyles, space } from '../../../../theme/index.js';
import { PictureView } from './PictureView.js';
import { Pill } from './Pill.js';

// With smaller beads than this, the holes would wash the colors out.
const SMALLEST_RING = 16;

// A ground of white beads looks like empty pegs, so a beginner would not think to remove it.
function hasPlainGround(result) {
  if (!result || result.style === 'photo') return false;
  const { cells, width } = result;
  return (
    cells[0] !== EMPTY &&
    [width - 1, cells.length - width, cells.length - 1].every(
      (corner) => cells[corner] === cells[0],
    )
  );
}

function Facts({ result, error }) {
  const styles = useStyles();
  const factsOf = usePatternFacts();
  const { t } = useTranslation();
  if (error || result.legend.length === 0) {
    return (
      <Text role="alert" variant="note" tone="danger" style={styles.facts}>
        {error ? describeError(error) : t('convert.nothingLeft')}
      </Text>
    );
  }
  return (
    <Text variant="note" tone="muted" style={styles.facts}>
      {`${result.width}×${result.height} · ${factsOf(result, result.legend)}`}
    </Text>
  );
}

const Beads = memo(function Beads({ result, view }) {
  const { t } = useTranslation();
  return <BeadCanvas pattern={result} view={view} accessibilityLabel={t('convert.preview')} />;
});

function Picture({ result, room, onPickPoint }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isComparing, setIsComparing] = useState(false);
  const size = containIn(result, room);
  const { sourceRect } = result;
  const tap = Gesture.Tap()
    .enabled(Boolean(onPickPoint))
    .runOnJS(true)
    .onEnd(({ x, y }) =>
      onPickPoint({
        x: sourceRect.x + (x / size.width) * sourceRect.width,
        y: sourceRect.y + (y / size.height) * sourceRect.height,
      }),
    );
  return (
    <>
      <GestureDetector gesture={tap}>
        <View collapsable={false} style={size}>
          <Beads
            result={result}
            view={size.width / result.width < SMALLEST_RING ? 'ironed' : 'beads'}
          />
          {isComparing && (
            <View accessible role="img" aria-label={t('convert.original')} style={styles.original}>
              <PictureView image={result.picture} part={sourceRect} size={size} />
            </View>
          )}
        </View>
      </GestureDetector>
      <Pill
        icon="eye-outline"
        label={t('convert.compare')}
        onPressIn={() => setIsComparing(true)}
        onPressOut={() => setIsComparing(false)}
        style={styles.compare}
      />
    </>
  );
}

export function Preview({ result, error, progress, grows, onPickPoint, onRemoveBackground }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [room, onLayout] = useMeasuredSize();
  const height = useWindowDimensions().height * 0.36;
  return (
    <Card flush style={grows ? styles.grown : [styles.shrinks, { height }]}>
      <View onLayout={onLayout} style={styles.stage}>
        {result && room && <Picture result={result} room={room} onPickPoint={onPickPoint} />}
        {onRemoveBackground && hasPlainGround(result) && (
          <Pill
            icon="cut-outline"
            label={t('convert.removeBackground')}
            onPress={onRemoveBackground}
            style={styles.offer}
          />
        )}
        {!result && !error && <LoadingState />}
        {progress !== null && (
          <ProgressBar label={t('convert.working')} progress={progress} style={styles.progress} />
        )}
      </View>
      {result && <ColorStrip paletteId={result.paletteId} legend={result.legend} most={64} />}
      {(result || error) && <Facts result={result} error={error} />}
    </Card>
  );
}

const useStyles = makeStyles((theme) => ({
  grown: { flex: 1 },
  shrinks: { flexShrink: 1 },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: theme.stage,
  },
  original: { position: 'absolute', backgroundColor: theme.board },
  compare: { top: 2, right: space.sm },
  offer: { bottom: 2, left: space.sm },
  progress: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
  facts: { paddingHorizontal: space.md, paddingVertical: space.sm + 2 },
}));
