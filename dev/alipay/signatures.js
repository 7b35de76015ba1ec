// Alipay's side of each signature, written without the SDK so that it can catch our mistakes.
import { createPrivateKey, randomUUID, sign, verify } from 'node:crypto';

const sortedPairs = (fields) =>
  Object.keys(fields)
    .sort()
    .map((key) => `${key}=${fields[key]}`)
    .join('&');

export function createSignatures({ merchantPublicKey, alipayPrivateKey }) {
  const signingKey = createPrivateKey(alipayPrivateKey);
  const signText = (text) => sign('sha256', Buffer.from(text), signingKey).toString('base64');
  const isMerchants = (text, signature = '') =>
    verify('sha256', Buffer.from(text), merchantPublicKey, Buffer.from(signature, 'base64'));

  return {
    /** An order string's fields, or null unless the merchant signed it. */
    readOrderString(orderString) {
      const { sign: signature, ...fields } = Object.fromEntries(new URLSearchParams(orderString));
      return isMerchants(sortedPairs(fields), signature) ? fields : null;
    },

    isSignedCall({ authorization = '', method, url, body }) {
      const [, auth, signature] = /^ALIPAY-SHA256withRSA (.+),sign=(.+)$/.exec(authorization) ?? [];
      return isMerchants(`${auth}\n${method}\n${url}\n${body}\n`, signature);
    },

    replyHeaders(body) {
      const timestamp = String(Date.now());
      const nonce = randomUUID();
      return {
        'alipay-timestamp': timestamp,
        'alipay-nonce': nonce,
        'alipay-signature': signText(`${timestamp}\n${nonce}\n${body}\n`),
      };
    },

    signNotification: (fields) => ({
      ...fields,
      sign_type: 'RSA2',
      sign: signText(sortedPairs(fields)),
    }),
  };
}
