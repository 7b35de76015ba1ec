// A person's picture and name, leading to their profile.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space, TOUCH_SIZE } from '../theme/index.js';
import { Avatar } from './Avatar.js';
import { Icon } from './Icon.js';
import { Fill, Row } from './Row.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export const ARTIST_ICON = 'mci:check-decagram';

export function PersonName({ person, iconSize = 16, ...text }) {
  return (
    <Row gap={3} style={styles.shrinking}>
      <Text variant="strong" numberOfLines={1} style={styles.shrinking} {...text}>
        {person.displayName}
      </Text>
      {person.isArtist && <Icon name={ARTIST_ICON} size={iconSize} tone="info" />}
    </Row>
  );
}

/** `note` goes under the name, and children stand at the end of the row. */
export function PersonLink({ person, note, size = 40, children }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const spoken = [person.displayName, person.isArtist && t('community.artist.badge'), note];
  return (
    <Row>
      <Touchable
        role="link"
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => navigation.push('Profile', { userId: person.id })}
        style={styles.link}
      >
        <Avatar person={person} size={size} />
        <Fill>
          <PersonName person={person} />
          {Boolean(note) && (
            <Text variant="note" tone="muted" numberOfLines={2}>
              {note}
            </Text>
          )}
        </Fill>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  shrinking: { flexShrink: 1 },
});
