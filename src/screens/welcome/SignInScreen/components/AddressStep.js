// The first step: an e-mail address or a phone number.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button.js';
import { ChipGroup } from '../../../../components/Chip.js';
import { Field, FieldFrame } from '../../../../components/Field.js';
import { Row } from '../../../../components/Row.js';
import { Text } from '../../../../components/Text.js';
import { StepCard } from './StepCard.js';

function PhoneFields({ form, ...submitting }) {
  const { t } = useTranslation();
  const { error, ...number } = form.field('phone');
  return (
    <FieldFrame label={t('account.phoneNumber')} error={error}>
      <Row>
        <Field
          hideLabel
          label={t('account.callingCode')}
          inputMode="tel"
          style={styles.callingCode}
          {...form.field('callingCode')}
        />
        <Field
          hideLabel
          label={t('account.phoneNumber')}
          inputMode="tel"
          autoComplete="tel"
          style={styles.number}
          {...submitting}
          {...number}
        />
      </Row>
    </FieldFrame>
  );
}

export function AddressStep({ form }) {
  const { t } = useTranslation();
  const submitting = { enterKeyHint: 'send', onSubmitEditing: form.send };
  return (
    <StepCard title={t('account.welcomeTitle')} message={t('account.whySignIn')}>
      <ChipGroup
        label={t('account.signInWith')}
        value={form.values.kind}
        onChange={(kind) => form.set('kind', kind)}
        style={styles.kinds}
        options={[
          { value: 'email', label: t('account.email'), icon: 'mail-outline' },
          { value: 'phone', label: t('account.phone'), icon: 'call-outline' },
        ]}
      />
      {form.values.kind === 'email' ? (
        <Field
          label={t('account.emailAddress')}
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          {...submitting}
          {...form.field('email')}
        />
      ) : (
        <PhoneFields form={form} {...submitting} />
      )}
      <Button
        variant="filled"
        icon="paper-plane-outline"
        label={t('account.sendCode')}
        busy={form.busy}
        onPress={form.send}
      />
      <Text variant="note" tone="muted" align="center">
        {t('account.noPassword')}
      </Text>
    </StepCard>
  );
}

const styles = StyleSheet.create({
  kinds: { justifyContent: 'center' },
  callingCode: { width: 84 },
  number: { flex: 1 },
});
