// What members have reported, for the operator to hide or keep.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { PersonLink } from '../../components/PersonLink.js';
import { RemoteImage } from '../../components/RemoteImage.js';
import { Fill } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useFormat } from '../../hooks/useFormat.js';
import { reviewReport } from '../../services/community/actions.js';
import { confirm } from '../../stores/dialogStore.js';
import { showToast } from '../../stores/toastStore.js';
import { makeStyles, radius, space } from '../../theme/index.js';
import { QueueScreen } from './components/QueueScreen.js';
import { Verdict } from './components/Verdict.js';

function ReportedContent({ reported: { kind, targetId, title, text, pictureUrl, workId } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const page = {
    work: ['Work', { workId }],
    comment: ['Work', { workId }],
    request: ['RequestDetail', { requestId: targetId }],
    profile: ['Profile', { userId: targetId }],
  }[kind];
  return (
    <Card flush style={styles.content} onPress={() => navigation.push(...page)}>
      {pictureUrl && <RemoteImage small isPrivate url={pictureUrl} style={styles.picture} />}
      <Fill>
        <Text variant="label">{title}</Text>
        {Boolean(text) && <Text>{text}</Text>}
      </Fill>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}

function ReportCard({ reported }) {
  const { t } = useTranslation();
  const format = useFormat();
  const unlisted = reported.reportCount - reported.reports.length;

  async function settle(outcome) {
    await reviewReport(reported, outcome);
    showToast(t(`admin.reports.${outcome}`));
  }

  async function hide() {
    const isSure = await confirm({
      title: t('admin.reports.hideTitle'),
      message: t(
        reported.kind === 'profile' ? 'admin.reports.hideProfile' : 'admin.reports.hideMessage',
      ),
      confirmLabel: t('admin.reports.hide'),
      destructive: true,
    });
    if (isSure) await settle('hidden');
  }

  return (
    <Card role="article">
      <PersonLink person={reported.author} note={format.ago(reported.createdAt)}>
        <Badge label={t(`admin.reports.kinds.${reported.kind}`)} />
      </PersonLink>
      <ReportedContent reported={reported} />
      {reported.reports.map(({ reason, note, reporter }) => (
        <View key={reporter.id}>
          <Text variant="label" tone="warning">
            {t(`community.report.reasons.${reason}`)}
          </Text>
          <Text variant="subtitle" tone="muted">
            {[reporter.displayName, note].filter(Boolean).join(': ')}
          </Text>
        </View>
      ))}
      {unlisted > 0 && (
        <Text variant="subtitle" tone="muted">
          {t('admin.reports.more', { count: unlisted })}
        </Text>
      )}
      <Verdict
        key={reported.targetId}
        choices={[
          { label: t('admin.reports.keep'), icon: 'checkmark', onPress: () => settle('kept') },
          {
            label: t('admin.reports.hide'),
            icon: 'eye-off-outline',
            variant: 'danger',
            onPress: hide,
          },
        ]}
      />
    </Card>
  );
}

export function ReportsScreen() {
  return (
    <QueueScreen
      queue="reports"
      keyExtractor={({ targetId }) => targetId}
      renderItem={({ item }) => <ReportCard reported={item} />}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: theme.chip,
  },
  picture: { width: 88, height: 88, borderRadius: radius.small },
}));
