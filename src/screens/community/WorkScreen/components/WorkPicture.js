// A work's picture, which opens a close-up, over the strip of its colors.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { cardAspect } from '../../../../../core/community/framing.js';
import { ColorStrip } from '../../../../components/beads/ColorStrip.js';
import { Touchable } from '../../../../components/Touchable.js';
import { useTheme } from '../../../../theme/index.js';
import { WholePicture } from '../../components/WholePicture.js';

export function WorkPicture({ work: { title, picture, facts } }) {
  const navigation = useNavigation();
  const theme = useTheme();
  const { t } = useTranslation();
  return (
    <>
      <Touchable
        label={t('community.work.enlarge')}
        onPress={() => navigation.navigate('CloseUp', { title, picture })}
        style={[styles.frame, { aspectRatio: cardAspect(picture), backgroundColor: theme.chip }]}
      >
        <WholePicture url={picture.url} />
      </Touchable>
      <ColorStrip paletteId={facts.paletteId} legend={facts.legend} />
    </>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center', flexShrink: 1 } });
