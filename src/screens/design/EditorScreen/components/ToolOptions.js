// The chosen tool's name, which opens the list of all tools, and its options or a hint.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TOOLS } from '../../../../../core/tools/index.js';
import { Chip } from '../../../../components/Chip.js';
import { Icon } from '../../../../components/Icon.js';
import { ChoiceSheet } from '../../../../components/overlays/ChoiceSheet.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { GUTTER, space, TOUCH_SIZE } from '../../../../theme/index.js';
import { useEditorState } from '../editorContext.js';
import { TOOL_ICONS } from '../icons.js';
import { OPTION_CHIPS } from './OptionChips.js';
import { SelectionActions } from './SelectionActions.js';

function ToolName({ toolId, onChange }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const options = Object.keys(TOOLS).map((value) => ({
    value,
    icon: TOOL_ICONS[value],
    label: t(`editor.names.${value}`),
    subtitle: t(`editor.hints.${value}`),
  }));
  const name = t(`editor.names.${toolId}`);
  return (
    <>
      <Touchable label={`${t('editor.allTools')}: ${name}`} onPress={sheet.open}>
        <Row gap={2} style={styles.name}>
          <Text variant="label">{name}</Text>
          <Icon name="chevron-down" size={14} tone="muted" />
        </Row>
      </Touchable>
      <ChoiceSheet
        title={t('editor.allTools')}
        options={options}
        value={toolId}
        onChange={onChange}
        {...sheet.props}
      />
    </>
  );
}

export function ToolOptions({ canTrace, onChooseTool }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const toolId = useEditorState((state) => state.toolId);
  const hasSelection = useEditorState((state) => state.selection !== null);
  const isTracing = toolId === 'trace';

  function controls() {
    if (hasSelection) return <SelectionActions />;
    if (isTracing && !canTrace) {
      const label = t('editor.showPicture');
      return <Chip icon="image-outline" label={label} onPress={() => onChooseTool('trace')} />;
    }
    return (
      <>
        {TOOLS[toolId].options.map((option) => {
          const OptionChip = OPTION_CHIPS[option];
          return <OptionChip key={option} toolId={toolId} />;
        })}
        {canTrace && toolId === 'pencil' && (
          <Chip
            icon={TOOL_ICONS.trace}
            label={t('editor.names.trace')}
            onPress={() => onChooseTool('trace')}
          />
        )}
      </>
    );
  }

  function body() {
    if (!hasSelection && TOOLS[toolId].options.length === 0) {
      return (
        <Text variant="note" tone="muted" align="right" style={styles.hint}>
          {t(`editor.hints.${toolId}`)}
        </Text>
      );
    }
    if (isWide) {
      return (
        <Row wrap style={[styles.chips, styles.wrapped]}>
          {controls()}
        </Row>
      );
    }
    return (
      <ScrollView
        key={toolId}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {controls()}
      </ScrollView>
    );
  }

  return (
    <Row style={styles.options}>
      <ToolName toolId={toolId} onChange={onChooseTool} />
      {body()}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { paddingLeft: GUTTER, alignItems: 'flex-start' },
  name: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  hint: { flex: 1, alignSelf: 'center', paddingRight: GUTTER },
  chips: { flexGrow: 1, justifyContent: 'flex-end', gap: 6, paddingRight: space.sm + 2 },
  wrapped: { flex: 1, rowGap: 0 },
});
