// The canvas and what floats over it. Strokes pass between it and the session without a render.
import { useEffect, useRef } from 'react';
import { colorAt, getPalette } from '../../../../../core/palettes/index.js';
import { mirrorsOf } from '../../../../../core/tools/index.js';
import { BeadCanvas } from '../../../../components/BeadCanvas/index.js';
import { LedStatusPill } from '../../../../components/LedStatusPill.js';
import { Fill } from '../../../../components/Row.js';
import { feelPick } from '../../../../services/haptics.js';
import { useEditorPreferences } from '../../../../stores/editorPreferences.js';
import { makeStyles } from '../../../../theme/index.js';
import { useEditor, useEditorState } from '../editorContext.js';
import { UnderlayBar } from '../underlay/index.js';
import { useSaveAndOpen } from '../useNextSteps.js';
import { LooseBeadsNotice } from './LooseBeadsNotice.js';
import { TravelNotice } from './TravelNotice.js';

// With the others a finger rests on a bead to aim, or to take hold of it.
const LONG_PRESS_TOOLS = ['pencil', 'fill', 'replace'];

function colorsToTraceWith({ toolId, traceColors, legend, pattern }) {
  if (toolId !== 'trace' || traceColors !== 'inUse' || legend.length === 0) return undefined;
  return legend.map(({ index }) => colorAt(getPalette(pattern.paletteId), index));
}

export function Stage({ pattern, underlay, showsLoose, onHideLoose }) {
  const styles = useStyles();
  const editor = useEditor();
  const saveAndOpen = useSaveAndOpen();
  const canvas = useRef(null);
  const toolId = useEditorState((state) => state.toolId);
  const symmetry = useEditorState((state) => state.symmetry);
  const { view, rulers, boldEvery, boardGuides } = useEditorPreferences();

  useEffect(
    () =>
      editor.subscribeToDrawing(({ selection, extent }) => {
        canvas.current?.redraw();
        canvas.current?.setSelection(selection);
        canvas.current?.setHint(extent ? `${extent.width} × ${extent.height}` : null);
      }),
    [editor],
  );

  const sampler = (colors) => (underlay.traceable ? underlay.createSampler(colors) : undefined);

  function startStroke(peg) {
    const state = editor.store.getState();
    const readsPicture = state.toolId === 'trace' || state.toolId === 'eyedropper';
    editor.startStroke(peg, readsPicture ? sampler(colorsToTraceWith(state)) : undefined);
  }

  const pickColor = (peg) => editor.pickAt(peg, sampler()) && feelPick();

  return (
    <Fill style={styles.stage}>
      {showsLoose && <LooseBeadsNotice canvas={canvas} onClose={onHideLoose} />}
      <LedStatusPill
        patternId={editor.id}
        onPress={() => saveAndOpen('LedPreview')}
        style={styles.led}
      />
      <BeadCanvas
        ref={canvas}
        pattern={pattern}
        view={view}
        rulers={rulers}
        boldEvery={boldEvery}
        boardGuides={boardGuides}
        mode={toolId === 'hand' ? 'hand' : 'draw'}
        mirrorLines={mirrorsOf(toolId, symmetry)}
        onStrokeStart={startStroke}
        onStrokeMove={editor.moveStroke}
        onStrokeEnd={editor.endStroke}
        onStrokeCancel={editor.cancelStroke}
        onLongPress={LONG_PRESS_TOOLS.includes(toolId) ? pickColor : undefined}
        onTwoFingerTap={() => editor.undo({ byFingers: true }) && feelPick()}
        onThreeFingerTap={() => editor.redo({ byFingers: true }) && feelPick()}
        {...underlay.canvasProps}
      />
      <TravelNotice />
      <UnderlayBar underlay={underlay} />
    </Fill>
  );
}

const useStyles = makeStyles((theme) => ({
  stage: { backgroundColor: theme.stage },
  led: { alignSelf: 'center' },
}));
