// What a party or the operator wrote when opening or settling a dispute.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text.js';
import { makeStyles, radius, space } from '../../../theme/index.js';

export function Statement({ event: { role, note }, numberOfLines }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.statement}>
      <Text variant="tag">{t(`commissions.saidBy.${role}`)}</Text>
      <Text variant="subtitle" numberOfLines={numberOfLines}>
        {note}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((theme) => ({
  statement: { padding: space.md, gap: 2, borderRadius: radius.field, backgroundColor: theme.chip },
}));
