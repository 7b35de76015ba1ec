// The Alipay settings. Payouts need certificate mode, so it is the only mode.
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { address } from '../../readSettings.js';

const pemFile = (what, parse) => (path) => {
  try {
    const pem = readFileSync(path, 'utf8');
    parse(pem);
    return pem;
  } catch (cause) {
    throw new Error(`must name a PEM file with ${what} (${cause.message})`, { cause });
  }
};

const certificateFile = pemFile('a certificate', (pem) => new X509Certificate(pem));

const sceneReport = (text) =>
  [...new URLSearchParams(text)].map(([type, content]) => {
    if (!content) throw new Error('must look like type=content&type=content');
    return { info_type: type, info_content: content };
  });

export const alipaySettings = {
  // No fallback: a server talks to the real Alipay only where someone has said so.
  alipayUrl: { env: 'ALIPAY_URL', read: (text) => new URL(address('https', 'http')(text)).origin },
  alipayAppId: { env: 'ALIPAY_APP_ID' },
  alipaySellerId: { env: 'ALIPAY_SELLER_ID' },
  alipayAppKey: { env: 'ALIPAY_APP_KEY_FILE', read: pemFile('a private key', createPrivateKey) },
  alipayAppCertificate: { env: 'ALIPAY_APP_CERT_FILE', read: certificateFile },
  alipayCertificate: { env: 'ALIPAY_CERT_FILE', read: certificateFile },
  alipayRootCertificate: { env: 'ALIPAY_ROOT_CERT_FILE', read: certificateFile },
  alipayTransferScene: { env: 'ALIPAY_TRANSFER_SCENE', fallback: undefined },
  alipayTransferSceneReport: {
    env: 'ALIPAY_TRANSFER_SCENE_REPORT',
    fallback: undefined,
    read: sceneReport,
  },
};
