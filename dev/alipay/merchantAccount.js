// The merchant's account at the local Alipay: its trades, transfers and balance, and the API on them.
import { fromYuanText, toYuanText } from '../../core/money/yuan.js';

const MIN_TRANSFER_FEN = 10;
/** A payout to a login that starts with this fails, as one to a mistyped account would. */
const UNKNOWN_PAYEE = 'nobody';

export class Declined extends Error {}

function refuseUnless(condition, code) {
  if (!condition) throw new Declined(code);
}

export const describeTrade = (trade) => ({
  out_trade_no: trade.id,
  trade_no: trade.number,
  trade_status: trade.status,
  total_amount: toYuanText(trade.amountFen),
});

export const emptyBooks = () => ({ balanceFen: 0, trades: {}, transfers: {} });

export function createMerchantAccount(books, clock) {
  function findTrade({ out_trade_no: id }) {
    refuseUnless(Object.hasOwn(books.trades, id), 'ACQ.TRADE_NOT_EXIST');
    return books.trades[id];
  }

  function withdraw(amountFen, code) {
    refuseUnless(amountFen <= books.balanceFen, code);
    books.balanceFen -= amountFen;
  }

  /** The buyer has reached the cashier: only now does the trade exist. */
  function open({ biz_content: content, notify_url: notifyUrl }) {
    const order = JSON.parse(content);
    const { out_trade_no: id, subject } = order;
    const amountFen = fromYuanText(order.total_amount);
    const wellFormed =
      /^\w{1,64}$/.test(id) &&
      /^[^/=&]+$/.test(subject) &&
      amountFen > 0 &&
      order.product_code === 'QUICK_MSECURITY_PAY';
    refuseUnless(wellFormed, 'ACQ.INVALID_PARAMETER');
    const deadline = new Date(`${order.time_expire.replace(' ', 'T')}+08:00`);
    refuseUnless(clock.now() < deadline, 'ACQ.TRADE_HAS_CLOSE');

    const number = `${clock.now().getTime()}${String(Math.random()).slice(2, 17)}`;
    books.trades[id] ??= {
      id,
      number,
      amountFen,
      notifyUrl,
      status: 'WAIT_BUYER_PAY',
      refunds: {},
    };
    refuseUnless(books.trades[id].amountFen === amountFen, 'ACQ.CONTEXT_INCONSISTENT');
    return books.trades[id];
  }

  function pay(trade) {
    refuseUnless(trade.status !== 'TRADE_CLOSED', 'ACQ.TRADE_HAS_CLOSE');
    refuseUnless(trade.status === 'WAIT_BUYER_PAY', 'ACQ.TRADE_HAS_SUCCESS');
    trade.status = 'TRADE_SUCCESS';
    books.balanceFen += trade.amountFen;
  }

  const api = {
    'POST /v3/alipay/trade/query': (fields) => describeTrade(findTrade(fields)),

    'POST /v3/alipay/trade/close'(fields) {
      const trade = findTrade(fields);
      refuseUnless(trade.status === 'WAIT_BUYER_PAY', 'ACQ.TRADE_STATUS_ERROR');
      trade.status = 'TRADE_CLOSED';
      return { out_trade_no: trade.id, trade_no: trade.number };
    },

    'POST /v3/alipay/trade/refund'(fields) {
      const trade = findTrade(fields);
      const amountFen = fromYuanText(fields.refund_amount);
      const earlier = trade.refunds[fields.out_request_no];
      if (earlier) {
        refuseUnless(earlier === amountFen, 'ACQ.DISCORDANT_REPEAT_REQUEST');
        return { out_trade_no: trade.id, fund_change: 'N' };
      }
      refuseUnless(trade.status === 'TRADE_SUCCESS', 'ACQ.TRADE_STATUS_ERROR');
      const left = Object.values(trade.refunds).reduce((sum, fen) => sum - fen, trade.amountFen);
      refuseUnless(amountFen <= left, 'ACQ.REFUND_AMT_NOT_EQUAL_TOTAL');
      withdraw(amountFen, 'ACQ.SELLER_BALANCE_NOT_ENOUGH');
      trade.refunds[fields.out_request_no] = amountFen;
      if (amountFen === left) trade.status = 'TRADE_CLOSED';
      return { out_trade_no: trade.id, fund_change: 'Y' };
    },

    'POST /v3/alipay/trade/fastpay/refund/query': (fields) =>
      findTrade(fields).refunds[fields.out_request_no] ? { refund_status: 'REFUND_SUCCESS' } : {},

    'POST /v3/alipay/fund/trans/uni/transfer'({ out_biz_no: id, payee_info: payee, ...fields }) {
      const transfer = { amountFen: fromYuanText(fields.trans_amount), login: payee.identity };
      if (books.transfers[id]) {
        const same = JSON.stringify(books.transfers[id]) === JSON.stringify(transfer);
        refuseUnless(same, 'PAYMENT_INFO_INCONSISTENCY');
      } else {
        refuseUnless(transfer.amountFen >= MIN_TRANSFER_FEN && payee.name, 'INVALID_PARAMETER');
        refuseUnless(!transfer.login.startsWith(UNKNOWN_PAYEE), 'PAYEE_NOT_EXIST');
        withdraw(transfer.amountFen, 'PAYER_BALANCE_NOT_ENOUGH');
        books.transfers[id] = transfer;
      }
      return { out_biz_no: id, status: 'SUCCESS' };
    },

    'GET /v3/alipay/fund/trans/common/query'({ out_biz_no: id }) {
      refuseUnless(books.transfers[id], 'ORDER_NOT_EXIST');
      return { out_biz_no: id, status: 'SUCCESS' };
    },
  };

  return { open, pay, api };
}
