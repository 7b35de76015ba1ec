// The legend and the way to the whole palette: a strip on a phone, a grid on a tablet.
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/Button.js';
import { IconButton } from '../../../../components/IconButton.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { GUTTER, makeStyles, space } from '../../../../theme/index.js';
import { useEditor, useEditorPalette, useEditorState } from '../editorContext.js';
import { ColorMenu } from '../sheets/ColorMenu.js';
import { PaletteSheet } from '../sheets/PaletteSheet.js';
import { LegendBeads } from './LegendBeads.js';
import { PatternFacts } from './PatternFacts.js';

export function Legend() {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const editor = useEditor();
  const palette = useEditorPalette();
  const chosen = useEditorState((state) => state.color);
  const isBlank = useEditorState((state) => state.legend.length === 0);
  const hint = useEditorState(({ toolId }) =>
    toolId === 'trace' ? 'editor.firstTraceHint' : 'editor.firstHint',
  );
  const paletteSheet = useSheet();
  const [menu, setMenu] = useState(null);
  const openMenu = useCallback((color) => setMenu({ color, visible: true }), []);
  const allColors = { icon: 'add', label: t('editor.allColors'), onPress: paletteSheet.open };

  return (
    <View style={isWide ? styles.beside : styles.below}>
      {isWide && (
        <Row style={styles.heading}>
          <Text variant="note" tone="muted" style={styles.facts}>
            <PatternFacts />
          </Text>
          <Button compact variant="soft" {...allColors} />
        </Row>
      )}
      <LegendBeads onMenu={openMenu} />
      {!isWide && <IconButton variant="soft" style={styles.add} {...allColors} />}
      {isBlank && (
        <Text
          variant="note"
          tone="muted"
          numberOfLines={4}
          style={isWide ? styles.hintBeside : styles.hintBelow}
        >
          {t(hint)}
        </Text>
      )}
      <PaletteSheet
        title={t('editor.allColors')}
        palette={palette}
        value={chosen}
        onChange={(color) => editor.chooseColor(color.index)}
        {...paletteSheet.props}
      />
      {menu && <ColorMenu {...menu} onClose={() => setMenu({ ...menu, visible: false })} />}
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  below: { flexDirection: 'row' },
  beside: { flex: 1, marginTop: space.xs, borderTopWidth: 1, borderColor: theme.line },
  heading: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
  facts: { flex: 1 },
  hintBelow: { flex: 1, paddingTop: space.xs, paddingRight: GUTTER },
  hintBeside: { padding: GUTTER },
  add: { marginTop: 6, marginLeft: 2, marginRight: 10 },
}));
