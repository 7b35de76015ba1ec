// Takes the tools' place while the picture is being lined up with the pegs.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  fillUnderlay,
  fitUnderlay,
  mirrorUnderlay,
  nudgeUnderlay,
} from '../../../../../core/underlay/place.js';
import { Button } from '../../../../components/Button.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Fill, Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useFormat } from '../../../../hooks/useFormat.js';
import { NudgeButton } from './NudgeButton.js';
import { useStyles } from './styles.js';

// In pegs: fine enough to lay a picture of pixel art exactly on the grid.
const STEP = 0.2;
const MOVES = [
  { text: 'underlay.left', icon: 'arrow-back', step: { dx: -STEP } },
  { text: 'underlay.up', icon: 'arrow-up', step: { dy: -STEP } },
  { text: 'underlay.down', icon: 'arrow-down', step: { dy: STEP } },
  { text: 'underlay.right', icon: 'arrow-forward', step: { dx: STEP } },
];
const SIZES = [
  { text: 'underlay.smaller', icon: 'remove', step: { widen: -STEP } },
  { text: 'underlay.larger', icon: 'add', step: { widen: STEP } },
];
const TILTS = [
  { text: 'underlay.tiltLeft', icon: 'mci:rotate-left', step: { turn: -1 } },
  { text: 'underlay.tiltRight', icon: 'mci:rotate-right', step: { turn: 1 } },
];

function Group({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text variant="note" tone="muted" align="center">
        {title}
      </Text>
      <Row gap={0} style={styles.keys}>
        {children}
      </Row>
    </View>
  );
}

export function UnderlayAdjustPanel({ underlay }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { value, board, change } = underlay;
  const nudges = (list) =>
    list.map(({ text, ...nudge }) => (
      <NudgeButton key={text} label={t(text)} underlay={underlay} style={styles.key} {...nudge} />
    ));
  const key = (text, place) => ({
    label: t(text),
    style: styles.key,
    onPress: () => change(place()),
  });

  return (
    <View style={styles.panel}>
      <Row>
        <Fill>
          <Text role="heading" variant="label">
            {t('underlay.adjust')}
          </Text>
          <Text variant="note" tone="muted">
            {t('underlay.adjustHint')}
          </Text>
        </Fill>
        <Button
          compact
          variant="filled"
          icon="checkmark"
          label={t('common.done')}
          onPress={underlay.stopAdjusting}
        />
      </Row>
      <Row wrap gap={6} style={styles.groups}>
        <Group title={t('underlay.move')}>{nudges(MOVES)}</Group>
        <Group title={t('underlay.width', { pegs: format.number(value.width) })}>
          {nudges(SIZES)}
        </Group>
        <Group title={t('underlay.angle', { degrees: format.number(value.rotation) })}>
          {nudges(TILTS)}
        </Group>
        <Group title={t('underlay.flipAndTurn')}>
          <IconButton
            icon="mci:flip-horizontal"
            {...key('underlay.flipLeftRight', () => mirrorUnderlay(value, 'leftRight'))}
          />
          <IconButton
            icon="mci:flip-vertical"
            {...key('underlay.flipUpDown', () => mirrorUnderlay(value, 'upDown'))}
          />
          <IconButton
            icon="mci:rotate-right-variant"
            {...key('underlay.quarterTurn', () => nudgeUnderlay(value, board, { turn: 90 }))}
          />
        </Group>
        <Group title={t('underlay.onBoard')}>
          <Button
            compact
            variant="plain"
            {...key('underlay.fit', () => fitUnderlay(value, board))}
          />
          <Button
            compact
            variant="plain"
            {...key('underlay.fill', () => fillUnderlay(value, board))}
          />
        </Group>
      </Row>
    </View>
  );
}
