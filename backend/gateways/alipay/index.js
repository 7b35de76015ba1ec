// Alipay in our own terms: fen, Dates and trade reports. Nothing else knows its field names.
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import { fromYuanText, toYuanText } from '../../../core/money/yuan.js';
import { AlipayRefusal, createClient, nullIfRefused } from './client.js';

const CHINA_OFFSET_MS = 8 * 60 * 60 * 1000;
const TRADE_STATES = {
  WAIT_BUYER_PAY: 'waiting',
  TRADE_SUCCESS: 'paid',
  TRADE_FINISHED: 'paid',
  TRADE_CLOSED: 'closed',
};
const SENT = { state: 'sent' };
const UNDER_WAY = { state: 'pending' };
const failed = (reason) => ({ state: 'failed', reason });

/** Alipay's times name no zone and mean China's, wherever this server runs. */
const chinaTime = (date) =>
  new Date(date.getTime() + CHINA_OFFSET_MS).toISOString().slice(0, 19).replace('T', ' ');

const toReport = (fields) => ({
  tradeId: fields.out_trade_no,
  alipayNumber: fields.trade_no,
  amountFen: fromYuanText(fields.total_amount),
  state: TRADE_STATES[fields.trade_status],
});

/** Alipay knows +8613800138000 as 13800138000, and +85251234567 as 852-51234567. */
function logonId(login) {
  const phone = !login.includes('@') && parsePhoneNumberFromString(login);
  if (!phone) return login;
  const { countryCallingCode: code, nationalNumber } = phone;
  return code === '86' ? nationalNumber : `${code}-${nationalNumber}`;
}

const transferIds = (requestId) => ({
  out_biz_no: requestId,
  product_code: 'TRANS_ACCOUNT_NO_PWD',
  biz_scene: 'DIRECT_TRANSFER',
});

export const NOTIFY_PATH = '/payments/alipay/notify';

export function createAlipay(settings) {
  const { sdk, get, post } = createClient(settings);

  function orderString({ tradeId, amountFen, subject, expiresAt, now }) {
    return sdk.sdkExecute('alipay.trade.app.pay', {
      notifyUrl: settings.publicUrl + NOTIFY_PATH,
      timestamp: chinaTime(now),
      bizContent: {
        outTradeNo: tradeId,
        totalAmount: toYuanText(amountFen),
        subject,
        productCode: 'QUICK_MSECURITY_PAY',
        timeExpire: chinaTime(expiresAt),
      },
    });
  }

  /** The report in a notification, or null unless Alipay signed it for our app and seller. */
  function readNotification(fields) {
    const genuine =
      Object.values(fields).every((value) => typeof value === 'string') &&
      fields.sign_type === 'RSA2' &&
      fields.app_id === settings.alipayAppId &&
      fields.seller_id === settings.alipaySellerId &&
      sdk.checkNotifySignV2(fields);
    return genuine ? toReport(fields) : null;
  }

  /** Alipay's report on a trade, or null while no buyer has acted on it. */
  async function queryTrade(tradeId) {
    const fields = await post('alipay.trade.query', { out_trade_no: tradeId }).catch(
      nullIfRefused('ACQ.TRADE_NOT_EXIST'),
    );
    return fields && toReport(fields);
  }

  /** Stops an unpaid trade from being paid. Refused if it just has been. */
  const closeTrade = (tradeId) => post('alipay.trade.close', { out_trade_no: tradeId });

  /** Pays out once however often it is called with the same `requestId`. */
  function refund({ tradeId, requestId, amountFen }) {
    const ids = { out_trade_no: tradeId, out_request_no: requestId };
    return confirm(
      async () => {
        const reply = await post('alipay.trade.refund', {
          ...ids,
          refund_amount: toYuanText(amountFen),
        });
        return reply.fund_change === 'Y';
      },
      async () => {
        const reply = await post('alipay.trade.fastpay.refund.query', ids);
        return reply.refund_status === 'REFUND_SUCCESS' ? SENT : null;
      },
    );
  }

  /** What became of a transfer, or null if Alipay never took it on. */
  async function queryTransfer(requestId) {
    const reply = await get('alipay.fund.trans.common.query', transferIds(requestId)).catch(
      nullIfRefused('ORDER_NOT_EXIST'),
    );
    if (!reply) return null;
    if (reply.status === 'SUCCESS') return SENT;
    const bounced = reply.status === 'FAIL' || reply.status === 'REFUND';
    return bounced ? failed(reply.error_code ?? reply.status) : UNDER_WAY;
  }

  /** Pays out once however often it is called with the same `requestId`. */
  function transfer({ requestId, amountFen, title, payee }) {
    return confirm(
      async () => {
        const reply = await post('alipay.fund.trans.uni.transfer', {
          ...transferIds(requestId),
          trans_amount: toYuanText(amountFen),
          order_title: title,
          payee_info: {
            identity: logonId(payee.login),
            identity_type: 'ALIPAY_LOGON_ID',
            name: payee.name,
          },
          transfer_scene_name: settings.alipayTransferScene,
          transfer_scene_report_infos: settings.alipayTransferSceneReport,
        });
        return reply.status === 'SUCCESS';
      },
      () => queryTransfer(requestId),
    );
  }

  return { orderString, readNotification, queryTrade, closeTrade, refund, transfer, queryTransfer };
}

/**
 * Sends money and says what became of it. Short of plain success, the look-up decides: a refusal
 * may be the answer to a repeat whose first try went through.
 */
async function confirm(send, lookUp) {
  let refusal = null;
  try {
    if (await send()) return SENT;
  } catch (error) {
    if (!(error instanceof AlipayRefusal)) throw error;
    refusal = error;
  }
  return (await lookUp()) ?? (refusal ? failed(refusal.code) : UNDER_WAY);
}
