// Lists of people: someone's followers, those they follow, and those whom the user has blocked.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { PagedList } from '../../components/PagedList.js';
import { PersonLink } from '../../components/PersonLink.js';
import { Screen } from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { blockedQuery, personListQuery } from '../../services/community/queries.js';
import { space } from '../../theme/index.js';
import { FollowButton } from './components/FollowButton.js';
import { UnblockButton } from './components/UnblockButton.js';

function PeopleList({ list, source, subtitle, renderButton }) {
  const { t } = useTranslation();
  const words = (key) => t(`community.people.${list}.${key}`);
  return (
    <Screen title={words('name')} subtitle={subtitle}>
      <PagedList
        query={usePagedQuery(source)}
        empty={{
          icon: 'people-outline',
          title: t('community.people.emptyTitle'),
          message: words('emptyMessage'),
        }}
        renderItem={({ item }) => (
          <Card style={styles.person}>
            <PersonLink person={item} note={item.bio}>
              {renderButton(item)}
            </PersonLink>
          </Card>
        )}
      />
    </Screen>
  );
}

export function PeopleScreen({ route }) {
  const { userId, list, name } = route.params;
  return (
    <PeopleList
      list={list}
      source={personListQuery(userId, list)}
      subtitle={name}
      renderButton={(person) => <FollowButton person={person} />}
    />
  );
}

export function BlockedPeopleScreen() {
  return (
    <PeopleList
      list="blocked"
      source={blockedQuery}
      renderButton={(person) => <UnblockButton compact person={person} />}
    />
  );
}

const styles = StyleSheet.create({ person: { padding: space.md } });
