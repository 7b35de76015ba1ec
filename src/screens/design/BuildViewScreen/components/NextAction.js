// The one large button: tick off what is lit, take a tick back, or go on to the next board.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner.js';
import { Button } from '../../../../components/Button.js';
import { useStyles } from '../styles.js';

export function NextAction({ build }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { patternId } = useRoute().params;
  const { step, ticked, isBoardDone, boardToDo } = build;
  const button = (label, icon, onPress, variant = 'filled') => (
    <Button style={styles.action} {...{ label, icon, variant, onPress }} />
  );

  if (step && ticked.has(step.key)) {
    return button(t('build.untick'), 'arrow-undo-outline', build.untick, 'outlined');
  }
  if (!isBoardDone) {
    return button(t(step ? 'build.tickColor' : 'build.tickBoard'), 'checkmark', build.tick);
  }
  if (boardToDo) {
    const label = t('build.goToBoard', { number: boardToDo.number });
    return button(label, 'arrow-forward', () => build.openBoard(boardToDo));
  }
  const action = {
    label: t('inventory.check.deduct'),
    onPress: () => navigation.navigate('CheckStock', { patternId }),
  };
  return (
    <Banner tone="success" message={t('build.finished')} action={action} style={styles.action} />
  );
}
