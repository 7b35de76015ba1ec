// A pattern's build progress, saved at every change.
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  readProgress,
  sweepProgress,
  writeProgress,
} from '../../../services/storage/buildRecords.js';
import { showError } from '../../../stores/toastStore.js';

/** `progress` is undefined until it has been read. `save` takes the fields that change. */
export function useProgress(patternId) {
  const [{ progress, error }, setState] = useState({});
  const latest = useRef();

  useEffect(() => {
    readProgress(patternId).then(
      (stored) => {
        latest.current = stored;
        setState({ progress: stored });
      },
      (failure) => setState({ error: failure }),
    );
    sweepProgress().catch(showError);
  }, [patternId]);

  const save = useCallback(
    (changes) => {
      latest.current = { ...latest.current, ...changes };
      setState({ progress: latest.current });
      writeProgress(patternId, latest.current).catch(showError);
    },
    [patternId],
  );

  return { progress, error, save };
}
