// A party to a commission, whose account may since have been deleted.
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components/Avatar.js';
import { ListRow } from '../../../../components/ListRow.js';
import { PersonLink } from '../../../../components/PersonLink.js';

export function Person({ person, note, children = null }) {
  const { t } = useTranslation();
  if (person.deleted) {
    return (
      <ListRow
        flush
        left={<Avatar />}
        title={t('account.deletedPerson')}
        subtitle={note}
        right={children}
      />
    );
  }
  return (
    <PersonLink person={person} note={note}>
      {children}
    </PersonLink>
  );
}
