// Lays out the open editor: the controls below the canvas on a phone, and beside it on a tablet.
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { revealUnderlay } from '../../../../../core/underlay/place.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { makeStyles, space } from '../../../../theme/index.js';
import { useEditor, useEditorState } from '../editorContext.js';
import { UnderlayAdjustPanel, useUnderlay } from '../underlay/index.js';
import { ArrangePanel } from './ArrangePanel.js';
import { EditorHeader } from './EditorHeader.js';
import { Legend } from './Legend.js';
import { MoreMenu } from './MoreMenu.js';
import { NextStepTiles } from './NextStepTiles.js';
import { Stage } from './Stage.js';
import { ToolBar } from './ToolBar.js';
import { ToolOptions } from './ToolOptions.js';

export function Workspace({ title }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const editor = useEditor();
  const pattern = useEditorState((state) => state.shown);
  const [isArranging, setIsArranging] = useState(false);
  const [showsLoose, setShowsLoose] = useState(false);

  const setUnderlay = (next) => editor.edit('underlay', (now) => ({ ...now, underlay: next }));
  const underlay = useUnderlay({ pattern, onChange: setUnderlay });

  function chooseTool(toolId) {
    setIsArranging(false);
    editor.chooseTool(toolId);
    if (toolId !== 'trace') return;
    if (!pattern.underlay || underlay.missing) underlay.open();
    else setUnderlay(revealUnderlay(pattern.underlay));
  }

  function controls() {
    if (underlay.adjusting) return <UnderlayAdjustPanel underlay={underlay} />;
    if (isArranging) return <ArrangePanel onDone={() => setIsArranging(false)} />;
    return (
      <>
        <ToolBar />
        <ToolOptions canTrace={underlay.traceable} onChooseTool={chooseTool} />
        <Legend />
        {isWide && <NextStepTiles />}
      </>
    );
  }

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      <EditorHeader title={title}>
        <MoreMenu
          title={title}
          onChooseTool={chooseTool}
          onArrange={() => setIsArranging(true)}
          onShowLoose={() => setShowsLoose(true)}
          onUnderlay={underlay.open}
        />
      </EditorHeader>
      <View style={[styles.body, isWide && styles.sideBySide]}>
        <Stage
          pattern={pattern}
          underlay={underlay}
          showsLoose={showsLoose}
          onHideLoose={() => setShowsLoose(false)}
        />
        <View style={[isWide && styles.side, { paddingBottom: insets.bottom + space.xs }]}>
          {controls()}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.card },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  side: { width: 344, borderLeftWidth: 1, borderColor: theme.line },
}));
