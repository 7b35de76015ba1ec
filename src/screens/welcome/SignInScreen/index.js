// Sign-in in two steps: where to send a code, and then the code.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, OfflineBanner } from '../../../components/Banner.js';
import { Screen } from '../../../components/Screen.js';
import { feelSuccess } from '../../../services/haptics.js';
import { startSession, useAccount } from '../../../stores/sessionStore.js';
import { useSettings } from '../../../stores/settingsStore.js';
import { AddressStep } from './components/AddressStep.js';
import { CodeStep } from './components/CodeStep.js';
import { useAddressForm } from './useAddressForm.js';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const [lapsedAccount] = useState(useAccount());
  const [sent, setSent] = useState(null);
  const addressForm = useAddressForm(lapsedAccount, setSent);

  async function finish(session) {
    await startSession(session);
    useSettings.setState({ welcomed: true });
    feelSuccess();
    // The screens beneath show the lapsed account's things, which are not for another to see.
    if (lapsedAccount && lapsedAccount.id !== session.user.id) navigation.popToTop();
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen scroll width="form" title={t('account.signIn')}>
      <OfflineBanner />
      {lapsedAccount && <Banner message={t('account.sessionEnded')} />}
      {sent ? (
        <CodeStep
          sent={sent}
          onResend={addressForm.sendTo}
          onChangeAddress={() => setSent(null)}
          onVerified={finish}
        />
      ) : (
        <AddressStep form={addressForm} />
      )}
    </Screen>
  );
}
