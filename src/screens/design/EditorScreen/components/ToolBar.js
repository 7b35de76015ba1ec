// The seven basic tools.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BASIC_TOOL_IDS } from '../../../../../core/tools/index.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row } from '../../../../components/Row.js';
import { feelPick } from '../../../../services/haptics.js';
import { space } from '../../../../theme/index.js';
import { useEditor, useEditorState } from '../editorContext.js';
import { TOOL_ICONS } from '../icons.js';

export function ToolBar() {
  const { t } = useTranslation();
  const editor = useEditor();
  const chosenId = useEditorState((state) => state.toolId);
  return (
    <Row role="toolbar" aria-label={t('editor.tools')} gap={0} style={styles.bar}>
      {BASIC_TOOL_IDS.map((toolId) => (
        <IconButton
          key={toolId}
          variant="soft"
          icon={TOOL_ICONS[toolId]}
          label={t(`editor.names.${toolId}`)}
          selected={toolId === chosenId}
          onPress={() => {
            feelPick();
            editor.chooseTool(toolId);
          }}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-evenly', paddingTop: space.md, paddingBottom: space.xs },
});
