// Writes an export and hands it to the share sheet or a folder, with progress and a way to cancel.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../../../core/Problem.js';
import { useAction } from '../../../hooks/useAction.js';
import { device } from '../../../services/device.js';
import { asOneFile } from '../../../services/export/exportFiles.js';
import { feelSuccess } from '../../../services/haptics.js';
import { showToast } from '../../../stores/toastStore.js';

export function useDelivery(job) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(null);
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  async function save(files) {
    if (!(await device.sharing.save(files))) return;
    feelSuccess();
    showToast(t('export.saved', { count: files.length }));
  }

  const share = (files) => device.sharing.share(asOneFile(files, job.name));

  const [run, busy] = useAction(async (deliver) => {
    running.current = new AbortController();
    const { signal } = running.current;
    try {
      const files = await job
        .write({ signal, onProgress: setProgress })
        .finally(() => setProgress(null));
      await deliver(files);
    } catch (cause) {
      if (!signal.aborted) throw new Problem('export.writeFailed', {}, { cause });
    }
  });

  return {
    progress,
    busy,
    save: () => run(save),
    share: () => run(share),
    cancel: () => running.current.abort(),
  };
}
