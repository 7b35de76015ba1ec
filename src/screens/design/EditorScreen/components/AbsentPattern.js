// Stands in for a pattern that is not the open owner's: deleted, or left behind at sign-in.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem } from '../../../../../core/Problem.js';
import { EmptyState, ErrorState, LoadingState } from '../../../../components/States.js';
import { offerUpload } from '../../../../stores/localWork.js';
import { LOCAL_OWNER } from '../../../../stores/ownerStore.js';
import { patternShelfOf } from '../../../../stores/patternStore.js';

export function AbsentPattern({ patternId, owner }) {
  const { t } = useTranslation();
  const [isLeftBehind, setIsLeftBehind] = useState(null);

  useEffect(() => {
    patternShelfOf(LOCAL_OWNER).then(
      (shelf) => setIsLeftBehind(Boolean(shelf.recordOf(patternId))),
      () => setIsLeftBehind(false),
    );
  }, [patternId]);

  if (isLeftBehind === null) return <LoadingState />;
  if (!isLeftBehind) return <ErrorState error={new Problem('patterns.missing')} />;
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t('editor.leftBehind.title')}
      message={t('editor.leftBehind.message')}
      action={{ label: t('sync.upload'), onPress: () => offerUpload(owner) }}
    />
  );
}
