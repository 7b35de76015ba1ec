// Flips, turns and shifts the whole pattern. It takes the tools' place, so the result is in view.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ANTICLOCKWISE,
  CLOCKWISE,
  flipPattern,
  turnPattern,
} from '../../../../../core/pattern/orient.js';
import { shiftPattern } from '../../../../../core/pattern/reframe.js';
import { Button } from '../../../../components/Button.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useAction } from '../../../../hooks/useAction.js';
import { feelPick } from '../../../../services/haptics.js';
import { GUTTER, space } from '../../../../theme/index.js';
import { useEditor } from '../editorContext.js';
import { RepeatButton } from './RepeatButton.js';

const ORIENTATIONS = [
  ['flipLeftRight', 'mci:flip-horizontal', (pattern) => flipPattern(pattern, 'leftRight')],
  ['flipUpDown', 'mci:flip-vertical', (pattern) => flipPattern(pattern, 'upDown')],
  ['turnLeft', 'mci:rotate-left', (pattern) => turnPattern(pattern, ANTICLOCKWISE)],
  ['turnRight', 'mci:rotate-right', (pattern) => turnPattern(pattern, CLOCKWISE)],
];

const SHIFTS = [
  ['shiftLeft', 'arrow-back', (pattern) => shiftPattern(pattern, -1, 0)],
  ['shiftUp', 'arrow-up', (pattern) => shiftPattern(pattern, 0, -1)],
  ['shiftDown', 'arrow-down', (pattern) => shiftPattern(pattern, 0, 1)],
  ['shiftRight', 'arrow-forward', (pattern) => shiftPattern(pattern, 1, 0)],
];

export function ArrangePanel({ onDone }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const [orient] = useAction((name, change) => {
    feelPick();
    editor.edit(name, change);
  });
  return (
    <View style={styles.panel}>
      <Row>
        <Text role="heading" variant="strong" style={styles.label}>
          {t('editor.wholePattern')}
        </Text>
        <Button compact variant="filled" label={t('common.done')} onPress={onDone} />
      </Row>
      <Row>
        <Text variant="subtitle" tone="muted" style={styles.label}>
          {t('editor.arrange')}
        </Text>
        {ORIENTATIONS.map(([name, icon, change]) => (
          <IconButton
            key={name}
            variant="soft"
            icon={icon}
            label={t(`editor.names.${name}`)}
            onPress={() => orient(name, change)}
          />
        ))}
      </Row>
      <Row>
        <Text variant="subtitle" tone="muted" style={styles.label}>
          {t('editor.shift')}
        </Text>
        {SHIFTS.map(([name, icon, change]) => (
          <RepeatButton
            key={name}
            variant="soft"
            icon={icon}
            label={t(`editor.names.${name}`)}
            onStep={() => editor.edit(name, change)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: GUTTER, paddingLeft: space.lg, gap: space.lg },
  label: { flex: 1 },
});
