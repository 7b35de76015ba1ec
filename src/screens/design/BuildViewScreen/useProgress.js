// A pattern's build progress, saved at every change.
import { useEffect, useState } from 'react';
import {
  readProgress,
  sweepProgress,
  writeProgress,
} from '../../../services/storage/buildRecords.js';
import { showError } from '../../../stores/toastStore.js';

/** `progress` is undefined until it has been read. */
export function useProgress(patternId) {
  const [{ progress, error }, setState] = useState({});

  useEffect(() => {
    readProgress(patternId).then(
      (stored) => setState({ progress: stored }),
      (failure) => setState({ error: failure }),
    );
    sweepProgress().catch(showError);
  }, [patternId]);

  function save(next) {
    setState({ progress: next });
    writeProgress(patternId, next).catch(showError);
  }

  return { progress, error, save };
}
