// A refund that was asked for or declined, and any money on its way back.
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components/Banner.js';
import { useFormat } from '../../../../hooks/useFormat.js';

export function RefundNotices({ order: { refundState, refundReason, refundReply, refunds } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {refundState && (
        <Banner
          tone="warning"
          icon="chatbubble-outline"
          message={t(`shop.refund.${refundState}`, { note: refundReply ?? refundReason })}
        />
      )}
      {refunds.map(({ status, amountFen }, position) => (
        <Banner
          key={position}
          tone={status === 'sent' ? 'success' : 'info'}
          message={t(status === 'sent' ? 'shop.refund.sent' : 'shop.refund.owed', {
            amount: format.money(amountFen),
          })}
        />
      ))}
    </>
  );
}
