// Chooses a picture to trace, or changes the one there is: its layer, its place, another, or none.
import { useTranslation } from 'react-i18next';
import { revealUnderlay } from '../../../../../core/underlay/place.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { ActionSheet } from '../../../../components/overlays/ActionSheet.js';
import { useStyles } from './styles.js';

export function UnderlaySheet({ underlay, pickFrom }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { value, missing, change } = underlay;
  const hasPicture = Boolean(value) && !missing;
  const actions = [
    hasPicture && {
      label: t('underlay.adjust'),
      subtitle: t('underlay.adjustNote'),
      icon: 'move',
      onPress: underlay.startAdjusting,
    },
    {
      label: t(hasPicture ? 'underlay.replaceFromGallery' : 'pictures.gallery'),
      icon: 'images-outline',
      onPress: () => pickFrom('gallery'),
    },
    {
      label: t(hasPicture ? 'underlay.replaceFromCamera' : 'pictures.camera'),
      icon: 'camera-outline',
      onPress: () => pickFrom('camera'),
    },
    value && {
      label: t('underlay.remove'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => change(null),
    },
  ];
  return (
    <ActionSheet
      title={t('underlay.title')}
      subtitle={t(missing ? 'underlay.missingNote' : 'underlay.note')}
      actions={actions}
      {...underlay.sheetProps}
    >
      {hasPicture && (
        <ChipGroup
          label={t('underlay.layer')}
          options={[
            { value: false, label: t('underlay.under') },
            { value: true, label: t('underlay.over') },
          ]}
          value={value.above}
          onChange={(above) => change(revealUnderlay({ ...value, above }))}
          style={styles.layers}
        />
      )}
    </ActionSheet>
  );
}
