// The operator's two ways to end a dispute, each with a reason that both parties read.
import { StyleSheet } from 'react-native';

import { readReason } from '../../../../../core/commissions/fields.js';
import { Button } from '../../../../components/Button.js';
import { TextsSheet } from '../../../../components/commerce/TextsSheet.js';
import { Row } from '../../../../components/Row.js';
import { useSheet } from '../../../../hooks/useSheet.js';
import { useWords } from '../../useWords.js';
import { changesTo } from '../useRequest.js';

function Ruling({ request, status, recipient, label, icon }) {
  const { t, format, nameOf } = useWords();
  const sheet = useSheet();
  return (
    <>
      <Button compact icon={icon} label={label} onPress={sheet.open} style={styles.button} />
      <TextsSheet
        title={label}
        submitLabel={t('commissions.dispute.sendTo', {
          price: format.money(request.deal.priceFen),
          name: nameOf(recipient),
        })}
        fields={{
          note: {
            label: t('commissions.dispute.ruling'),
            hint: t('commissions.dispute.rulingHint'),
            multiline: true,
          },
        }}
        readers={{ note: readReason }}
        onSubmit={(reason) => changesTo(request).move(status, reason)}
        {...sheet.props}
      />
    </>
  );
}

export function SettleDispute({ request }) {
  const { t } = useWords();
  return (
    <Row wrap>
      <Ruling
        request={request}
        status="cancelled"
        recipient={request.client}
        icon="arrow-undo-outline"
        label={t('commissions.dispute.refund')}
      />
      <Ruling
        request={request}
        status="completed"
        recipient={request.deal.maker}
        icon="wallet-outline"
        label={t('commissions.dispute.release')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
