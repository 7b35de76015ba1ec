// Holds a pattern open while the screen lives, and saves whenever the user turns away from it.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { sweepPicturesLater } from '../../../services/pictures/keptPictures.js';
import { openEditor } from '../../../stores/editorStore.js';

export function useOpenEditor(patternId) {
  const navigation = useNavigation();
  const [attempt, setAttempt] = useState(0);
  const [{ editor, error }, setOutcome] = useState({});

  useEffect(() => {
    const opening = openEditor(patternId).then(
      (opened) => ({ editor: opened }),
      (failure) => ({ error: failure }),
    );
    opening.then(setOutcome);
    return () => {
      opening.then((outcome) => outcome.editor?.close()).then(sweepPicturesLater);
    };
  }, [attempt, patternId]);

  useEffect(() => {
    if (!editor) return undefined;
    const appState = AppState.addEventListener('change', editor.save);
    const stopWatchingFocus = navigation.addListener('blur', editor.save);
    return () => {
      appState.remove();
      stopWatchingFocus();
    };
  }, [editor, navigation]);

  return { editor, error, retry: () => setAttempt(attempt + 1) };
}
