// Signed calls to Alipay, with its many kinds of failure sorted into two.
import { createPrivateKey } from 'node:crypto';
import { AlipaySdk } from 'alipay-sdk';

/** Alipay read the request and said no. After any other error the outcome is unknown. */
export class AlipayRefusal extends Error {
  constructor(cause) {
    super(cause.message, { cause });
    this.name = 'AlipayRefusal';
    this.code = cause.code;
  }
}

const isRefusal = ({ responseHttpStatus, code }) =>
  responseHttpStatus === 400 && Boolean(code) && !code.endsWith('SYSTEM_ERROR');

export function createClient(settings) {
  const sdk = new AlipaySdk({
    appId: settings.alipayAppId,
    endpoint: settings.alipayUrl,
    // Alipay's key tool writes either kind of PEM, and the SDK must be told which it has.
    privateKey: createPrivateKey(settings.alipayAppKey)
      .export({ type: 'pkcs1', format: 'pem' })
      .trim(),
    appCertContent: settings.alipayAppCertificate,
    alipayPublicCertContent: settings.alipayCertificate,
    alipayRootCertContent: settings.alipayRootCertificate,
  });

  async function call(verb, method, options) {
    try {
      return (await sdk.curl(verb, `/v3/${method.replaceAll('.', '/')}`, options)).data;
    } catch (error) {
      throw isRefusal(error) ? new AlipayRefusal(error) : error;
    }
  }

  return {
    sdk,
    post: (method, body) => call('POST', method, { body }),
    get: (method, query) => call('GET', method, { query }),
  };
}

/** A `catch` handler for queries, where one refusal only means "never heard of it". */
export const nullIfRefused = (code) => (error) => {
  if (error instanceof AlipayRefusal && error.code === code) return null;
  throw error;
};
