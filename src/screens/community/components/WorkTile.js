// A work's picture and colors, which open its page. Children go underneath.
import { useNavigation } from '@react-navigation/native';

import { cardAspect } from '../../../../core/community/framing.js';
import { ColorStrip } from '../../../components/beads/ColorStrip.js';
import { RemoteImage } from '../../../components/RemoteImage.js';
import { Touchable } from '../../../components/Touchable.js';
import { rememberWork } from '../../../services/community/actions.js';
import { useTheme } from '../../../theme/index.js';

export function WorkTile({ work, label = work.title, children }) {
  const navigation = useNavigation();
  const theme = useTheme();

  function open() {
    rememberWork(work);
    navigation.push('Work', { workId: work.id });
  }

  return (
    <Touchable label={label} onPress={open}>
      <RemoteImage
        small
        url={work.picture.url}
        style={{ aspectRatio: cardAspect(work.picture), backgroundColor: theme.chip }}
      />
      <ColorStrip paletteId={work.facts.paletteId} legend={work.facts.legend} />
      {children}
    </Touchable>
  );
}
