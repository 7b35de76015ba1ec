// The build in hand: its progress, the board, and the controls below or beside it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextRow } from '../../../../../core/build/runs.js';
import { CanvasBar } from '../../../../components/BeadCanvas/CanvasBar.js';
import { Button } from '../../../../components/Button.js';
import { IconButton } from '../../../../components/IconButton.js';
import { ProgressBar } from '../../../../components/ProgressBar.js';
import { Fill } from '../../../../components/Row.js';
import { Screen } from '../../../../components/Screen.js';
import { useIsWide } from '../../../../hooks/useIsWide.js';
import { confirm } from '../../../../stores/dialogStore.js';
import { useStyles } from '../styles.js';
import { useBuild } from '../useBuild.js';
import { BoardCanvas } from './BoardCanvas.js';
import { ColorSteps } from './ColorSteps.js';
import { NextAction } from './NextAction.js';
import { RowReader } from './RowReader.js';
import { StepHeading } from './StepHeading.js';

export function Build({ pattern, progress, save }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const build = useBuild(pattern, progress, save);
  const { placed, total } = build.beads;

  async function startOver() {
    const wanted = await confirm({
      title: t('build.startOverTitle'),
      message: t('build.startOverMessage'),
      confirmLabel: t('build.clearTicks'),
      destructive: true,
    });
    if (wanted) build.startOver();
  }

  return (
    <Screen
      width="full"
      title={pattern.title}
      subtitle={t('build.placed', { placed, total })}
      actions={
        <IconButton
          icon="refresh"
          label={t('build.startOver')}
          disabled={placed === 0}
          onPress={startOver}
        />
      }
    >
      <ProgressBar label={t('build.progress')} progress={placed / total} style={styles.progress} />
      <Fill style={isWide && styles.beside}>
        <Fill>
          <BoardCanvas build={build} />
          {build.row === null && (
            <CanvasBar compact style={styles.atStart}>
              <Button
                compact
                variant="plain"
                icon="reorder-four-outline"
                label={t('build.readRows')}
                onPress={() => build.readRow(nextRow(build.board, -1, 1, build.color))}
              />
            </CanvasBar>
          )}
        </Fill>
        <View style={[styles.panel, isWide && styles.panelBeside]}>
          {build.row === null ? (
            <>
              <StepHeading pattern={pattern} build={build} />
              <ColorSteps build={build} asGrid={isWide} />
              <NextAction build={build} />
            </>
          ) : (
            <RowReader build={build} />
          )}
        </View>
      </Fill>
    </Screen>
  );
}
