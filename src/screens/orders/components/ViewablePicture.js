// A square of a picture, which a tap shows whole.
import { useTranslation } from 'react-i18next';

import { Sheet } from '../../../components/overlays/Sheet.js';
import { RemoteImage } from '../../../components/RemoteImage.js';
import { Touchable } from '../../../components/Touchable.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { makeStyles, radius } from '../../../theme/index.js';

export function ViewablePicture({ url, size }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewer = useSheet();
  const title = t('commissions.picture');
  return (
    <>
      <Touchable
        label={t('commissions.viewPicture')}
        onPress={viewer.open}
        style={{ width: size, height: size }}
      >
        <RemoteImage small isPrivate url={url} style={styles.square} />
      </Touchable>
      <Sheet tall flush scroll={false} title={title} {...viewer.props}>
        <RemoteImage isPrivate url={url} label={title} contentFit="contain" style={styles.whole} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  square: { flex: 1, borderRadius: radius.field, backgroundColor: theme.chip },
  whole: { flex: 1 },
}));
