// The steps of an order, top to bottom: `{ label, time, tone }`. One with no time is still to come.
import { View } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import { makeStyles, radius, space, useTheme } from '../../theme/index.js';
import { Row } from '../Row.js';
import { Text } from '../Text.js';

const BEAD = 16;

function Step({ step: { label, time, tone = 'success' }, next }) {
  const styles = useStyles();
  const theme = useTheme();
  const format = useFormat();
  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.bead, time && [styles.reached, { borderColor: theme[tone] }]]} />
        {next && <View style={[styles.thread, next.time && styles.threaded]} />}
      </View>
      <Row spread wrap gap={0} style={[styles.words, next && styles.spaced]}>
        <Text variant={time ? 'label' : 'subtitle'} tone={time ? 'text' : 'muted'}>
          {label}
        </Text>
        {Boolean(time) && (
          <Text variant="note" tone="muted">
            {format.dateTime(time)}
          </Text>
        )}
      </Row>
    </View>
  );
}

export function Timeline({ steps }) {
  return (
    <View role="list">
      {steps.map((step, position) => (
        <Step key={step.label} step={step} next={steps[position + 1]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  rail: { alignSelf: 'stretch', alignItems: 'center', paddingTop: 2, gap: 2 },
  bead: {
    width: BEAD,
    height: BEAD,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: theme.track,
  },
  reached: { borderWidth: 5 },
  thread: { flex: 1, width: 2, borderRadius: 1, backgroundColor: theme.line },
  threaded: { backgroundColor: theme.success },
  words: { flex: 1, columnGap: space.sm },
  spaced: { paddingBottom: space.lg },
}));
