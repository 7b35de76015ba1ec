// The second step: the code, which is checked as soon as it is complete.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showAddress } from '../../../../../core/account/address.js';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  digitsOf,
  readSignInCode,
} from '../../../../../core/account/signInCode.js';
import { Button } from '../../../../components/Button.js';
import { FieldFrame } from '../../../../components/Field.js';
import { Text } from '../../../../components/Text.js';
import { useAction } from '../../../../hooks/useAction.js';
import { accountApi } from '../../../../services/api/accountApi.js';
import { describeError } from '../../../../services/describeError.js';
import { showToast } from '../../../../stores/toastStore.js';
import { TOUCH_SIZE } from '../../../../theme/index.js';
import { CodeBoxes } from './CodeBoxes.js';
import { StepCard } from './StepCard.js';

const RESEND_AFTER_SECONDS = 60;

function ResendButton(button) {
  const { t } = useTranslation();
  const [sentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const seconds = RESEND_AFTER_SECONDS - Math.round((now - sentAt) / 1000);
  if (seconds <= 0)
    return <Button compact variant="plain" label={t('account.resend')} {...button} />;
  return (
    <View style={styles.countdown}>
      <Text variant="subtitle" tone="muted" align="center">
        {t('account.resendIn', { seconds })}
      </Text>
    </View>
  );
}

export function CodeStep({ sent, onResend, onChangeAddress, onVerified }) {
  const { t, i18n } = useTranslation();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const [verify, isVerifying] = useAction(async (typed) => {
    try {
      await onVerified(
        await accountApi.verifyCode(sent.address, readSignInCode(typed), i18n.language),
      );
    } catch (failure) {
      setError(describeError(failure));
      if (failure.status === 400) setCode('');
    }
  });

  function type(text) {
    const digits = digitsOf(text).slice(0, CODE_LENGTH);
    setCode(digits);
    setError(null);
    if (digits.length === CODE_LENGTH) verify(digits);
  }

  const [resend, isResending] = useAction(async () => {
    await onResend(sent.address);
    type('');
    showToast(t('account.resent'));
  });

  const isEmail = sent.kind === 'email';
  const hint = t(isEmail ? 'account.mailHint' : 'account.smsHint', { minutes: CODE_MINUTES });
  return (
    <StepCard
      title={t('account.enterCode')}
      message={t('account.codeSentTo', { address: showAddress(sent.address) })}
    >
      <FieldFrame hint={hint} error={error}>
        <CodeBoxes
          label={t('account.code')}
          value={code}
          invalid={Boolean(error)}
          onChangeText={type}
        />
      </FieldFrame>
      <Button
        variant="filled"
        icon="log-in-outline"
        label={t('account.signIn')}
        busy={isVerifying}
        onPress={() => verify(code)}
      />
      <View>
        <ResendButton key={sent.expiresAt} busy={isResending} onPress={resend} />
        <Button
          compact
          variant="plain"
          label={t(isEmail ? 'account.otherEmail' : 'account.otherPhone')}
          onPress={onChangeAddress}
        />
      </View>
    </StepCard>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
