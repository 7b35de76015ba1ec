// The share codes that the user has made and not revoked.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCode } from '../../../../core/share/shareCode.js';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { PagedList } from '../../../components/PagedList.js';
import { Screen } from '../../../components/Screen.js';
import { SignInPrompt } from '../../../components/SignInPrompt.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { shareApi } from '../../../services/api/shareApi.js';
import { useUser } from '../../../stores/sessionStore.js';
import { showToast } from '../../../stores/toastStore.js';
import { CodeTicket } from './components/CodeTicket.js';
import { SnapshotRow } from './components/SnapshotRow.js';

function CodeList() {
  const { t } = useTranslation();
  const format = useFormat();
  const codes = usePagedQuery({ queryKey: ['shareCodes'], fetchPage: shareApi.list });
  const [chosen, setChosen] = useState(null);
  const sheet = useSheet();

  function show(shared) {
    setChosen(shared);
    sheet.open();
  }

  async function dropChosen() {
    await codes.refetch();
    sheet.close();
    showToast(t('share.revokedTitle'));
  }

  return (
    <>
      <PagedList
        query={codes}
        keyExtractor={({ code }) => code}
        empty={{
          icon: 'qr-code-outline',
          title: t('share.noCodes'),
          message: t('share.noCodesHint'),
        }}
        renderItem={({ item }) => (
          <Card flush>
            <SnapshotRow
              snapshot={item.snapshot}
              title={item.snapshot.title}
              subtitle={`${formatCode(item.code)} · ${format.ago(item.createdAt)}`}
              right={<Icon name="qr-code-outline" tone="muted" />}
              onPress={() => show(item)}
            />
          </Card>
        )}
      />
      {chosen && (
        <Sheet
          title={chosen.snapshot.title}
          subtitle={format.dateTime(chosen.createdAt)}
          {...sheet.props}
        >
          <CodeTicket shared={chosen} onRevoked={dropChosen} />
        </Sheet>
      )}
    </>
  );
}

export function MyCodesScreen() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen width="form" title={t('account.myCodes')}>
      {user ? (
        <CodeList />
      ) : (
        <SignInPrompt icon="qr-code-outline" message={t('share.signInHint')} />
      )}
    </Screen>
  );
}
