// The Alipay account that payouts go to, and the sheet in which it is typed.
import { useTranslation } from 'react-i18next';

import { showAddress } from '../../../../../core/account/address.js';
import { readAlipayLogin, readRealName } from '../../../../../core/commissions/fields.js';
import { TextsSheet } from '../../../../components/commerce/TextsSheet.js';
import { ListRow, Section } from '../../../../components/ListRow.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { commissionsApi } from '../../../../services/api/commissionsApi.js';

export function PayoutAccount({ account, onSaved }) {
  const { t } = useTranslation();
  const sheet = useSheet();
  async function save(typed) {
    await commissionsApi.setPayoutAccount(typed);
    await onSaved();
  }
  return (
    <>
      <Section title={t('commissions.earnings.account')}>
        <ListRow
          icon="logo-alipay"
          title={account ? showAddress(account.login) : t('commissions.earnings.addAccount')}
          subtitle={account?.name}
          onPress={sheet.open}
        />
      </Section>
      <TextsSheet
        title={t('commissions.earnings.account')}
        submitLabel={t('common.save')}
        fields={{
          login: {
            label: t('commissions.earnings.login'),
            hint: t('commissions.earnings.loginHint'),
            inputMode: 'email',
            autoCapitalize: 'none',
            autoCorrect: false,
          },
          name: {
            label: t('commissions.earnings.realName'),
            hint: t('commissions.earnings.realNameHint'),
            autoComplete: 'name',
          },
        }}
        readers={{ login: readAlipayLogin, name: readRealName }}
        initial={account}
        onSubmit={save}
        {...sheet.props}
      />
    </>
  );
}
