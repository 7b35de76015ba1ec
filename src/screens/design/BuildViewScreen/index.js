// The build view: the pattern as steps to follow at the pegboard. Nothing here can change a bead.
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen.js';
import { EmptyState, ErrorState, LoadingState } from '../../../components/States.js';
import { usePattern } from '../../../hooks/usePattern.js';
import { device } from '../../../services/device.js';
import { Build } from './components/Build.js';
import { useProgress } from './useProgress.js';

// Android refuses when the app's window has already gone, and then there is nothing to keep awake.
const keepAwake = (awake) => device.system.keepAwake(awake).catch(() => {});

function stayAwake() {
  keepAwake(true);
  return () => keepAwake(false);
}

export function BuildViewScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { patternId } = route.params;
  const { pattern, error: patternError } = usePattern(patternId);
  const { progress, error = patternError, save } = useProgress(patternId);
  useFocusEffect(stayAwake);

  const notice = (content) => <Screen title={t('build.title')}>{content}</Screen>;
  if (error) return notice(<ErrorState error={error} />);
  if (!progress) return notice(<LoadingState />);
  if (pattern.cells.some(Boolean)) return <Build {...{ pattern, progress, save }} />;
  return notice(
    <EmptyState
      icon="mci:dots-grid"
      title={t('build.emptyTitle')}
      message={t('build.emptyMessage')}
      action={{
        label: t('build.backToEditor'),
        icon: 'pencil',
        onPress: () => navigation.goBack(),
      }}
    />,
  );
}
