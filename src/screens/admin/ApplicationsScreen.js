// People who would like to be artists, for the operator to approve or decline.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { readNote } from '../../../core/community/rules.js';
import { Card } from '../../components/Card.js';
import { PersonLink } from '../../components/PersonLink.js';
import { RemoteImage } from '../../components/RemoteImage.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { decideApplication } from '../../services/community/actions.js';
import { askText, confirm } from '../../stores/dialogStore.js';
import { showToast } from '../../stores/toastStore.js';
import { radius } from '../../theme/index.js';
import { QueueScreen } from './components/QueueScreen.js';
import { Verdict } from './components/Verdict.js';

function ApplicationCard({ application: { id, applicant, statement, pictureUrls, createdAt } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = (key) => t(`admin.applications.${key}`, { name: applicant.displayName });

  async function approve() {
    if (!(await confirm({ title: words('approveTitle'), confirmLabel: words('approve') }))) return;
    await decideApplication(id, { status: 'approved' });
    showToast(words('approved'));
  }

  async function decline() {
    const reply = await askText({
      title: words('declineTitle'),
      label: words('reply'),
      confirmLabel: words('decline'),
      read: readNote,
    });
    if (reply === null) return;
    await decideApplication(id, { status: 'declined', reply });
    showToast(words('declined'));
  }

  return (
    <Card role="article">
      <PersonLink person={applicant} note={format.ago(createdAt)} />
      <Text selectable>{statement}</Text>
      <Row>
        {pictureUrls.map((url, place) => (
          <RemoteImage key={place} small url={url} style={styles.picture} />
        ))}
        {pictureUrls.length === 0 && <Text tone="muted">{t('community.profile.emptyTitle')}</Text>}
      </Row>
      <Verdict
        key={id}
        choices={[
          { label: words('approve'), icon: 'checkmark', onPress: approve },
          { label: words('decline'), icon: 'close', variant: 'danger', onPress: decline },
        ]}
      />
    </Card>
  );
}

export function ApplicationsScreen() {
  return (
    <QueueScreen
      queue="applications"
      renderItem={({ item }) => <ApplicationCard application={item} />}
    />
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, maxWidth: 110, aspectRatio: 1, borderRadius: radius.small },
});
