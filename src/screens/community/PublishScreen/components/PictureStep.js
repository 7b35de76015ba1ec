// The first step of publishing: the pattern on colored paper, or a photo of the finished piece.
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { cropToBeads, PAPERS } from '../../../../../core/community/framing.js';
import { PatternThumbnail } from '../../../../components/beads/PatternThumbnail.js';
import { Button } from '../../../../components/Button.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { FieldFrame } from '../../../../components/Field.js';
import { Icon } from '../../../../components/Icon.js';
import { usePicturePicker } from '../../../../hooks/usePicturePicker.js';
import { makeStyles, radius } from '../../../../theme/index.js';
import { PaperPicker } from './PaperPicker.js';

const PREVIEW_SIZE = 196;
const KINDS = { pattern: 'grid-outline', photo: 'camera-outline' };

export function PictureStep({ pattern, form }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { kind, paper, photo } = form.values;
  const piece = useMemo(() => cropToBeads(pattern), [pattern]);
  const picker = usePicturePicker((picked) => form.set('photo', picked));

  return (
    <FieldFrame
      label={`1. ${t('community.publish.picture')}`}
      error={kind === 'photo' && form.errors.photo}
    >
      <ChipGroup
        label={t('community.publish.picture')}
        options={Object.entries(KINDS).map(([value, icon]) => ({
          value,
          icon,
          label: t(`community.publish.kinds.${value}`),
        }))}
        value={kind}
        onChange={(chosen) => form.set('kind', chosen)}
      />
      {kind === 'pattern' ? (
        <>
          <PatternThumbnail
            pattern={piece}
            size={PREVIEW_SIZE}
            style={[styles.preview, { backgroundColor: PAPERS[paper] }]}
          />
          <PaperPicker value={paper} onChange={(chosen) => form.set('paper', chosen)} />
        </>
      ) : (
        <>
          <View style={styles.preview}>
            {photo ? (
              <Image
                source={photo.uri}
                contentFit="contain"
                accessibilityLabel={t('community.publish.kinds.photo')}
                style={StyleSheet.absoluteFill}
              />
            ) : (
              <Icon name="image-outline" size={48} tone="muted" />
            )}
          </View>
          <Button
            compact
            icon="camera-outline"
            label={t(photo ? 'community.publish.changePhoto' : 'community.publish.addPhoto')}
            busy={picker.busy}
            onPress={picker.open}
          />
        </>
      )}
      {picker.sheet}
    </FieldFrame>
  );
}

const useStyles = makeStyles((theme) => ({
  preview: {
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: theme.chip,
  },
}));
