// Rings the beads that would fall off when ironed, and counts them down as they are joined up.
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findLooseBeads } from '../../../../../core/pattern/looseBeads.js';
import { Banner } from '../../../../components/Banner.js';
import { useEditorState } from '../editorContext.js';

export function LooseBeadsNotice({ canvas, onClose }) {
  const { t } = useTranslation();
  const pattern = useDeferredValue(useEditorState((state) => state.pattern));
  const loose = useMemo(() => findLooseBeads(pattern), [pattern]);

  useEffect(() => {
    const board = canvas.current;
    board.setMarks(loose);
    return () => board.setMarks(null);
  }, [canvas, loose]);

  return (
    <Banner
      tone={loose.length > 0 ? 'warning' : 'success'}
      message={
        loose.length > 0 ? t('editor.loose.found', { count: loose.length }) : t('editor.loose.none')
      }
      action={{ label: t('common.done'), onPress: onClose }}
      style={styles.notice}
    />
  );
}

// As tall with one line as with two, so that the board stays still between strokes.
const styles = StyleSheet.create({ notice: { minHeight: 56, borderRadius: 0 } });
