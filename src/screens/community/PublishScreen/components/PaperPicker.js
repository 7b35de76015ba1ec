// The colors of paper that a published pattern can lie on.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAPERS } from '../../../../../core/community/framing.js';
import { Row } from '../../../../components/Row.js';
import { Touchable } from '../../../../components/Touchable.js';
import { feelPick } from '../../../../services/haptics.js';
import { makeStyles, radius, TOUCH_SIZE } from '../../../../theme/index.js';

export function PaperPicker({ value, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation();

  function pick(paper) {
    feelPick();
    onChange(paper);
  }

  return (
    <Row role="radiogroup" aria-label={t('community.publish.paper')} gap={0} style={styles.row}>
      {Object.entries(PAPERS).map(([paper, backgroundColor]) => (
        <Touchable
          key={paper}
          role="radio"
          aria-checked={paper === value}
          label={t(`community.publish.papers.${paper}`)}
          onPress={() => pick(paper)}
          style={[styles.target, paper === value && styles.chosen]}
        >
          <View style={[styles.swatch, { backgroundColor }]} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { justifyContent: 'center' },
  target: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 3,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: theme.primary },
  swatch: { flex: 1, borderRadius: radius.round, borderWidth: 1, borderColor: theme.rim },
}));
