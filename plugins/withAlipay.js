// Config plugin: lets the iOS app open Alipay, and gives Alipay a URL scheme to come back by.
import configPlugins from 'expo/config-plugins.js';

// Not the scheme of the app's own links, so that navigation never sees Alipay's answer.
const RETURN_SCHEME = 'beadlarkalipay';
const URL_NAME = 'alipay';

export default function withAlipay(config) {
  return configPlugins.withInfoPlist(config, (mod) => {
    const { CFBundleURLTypes: urlTypes = [], LSApplicationQueriesSchemes: queried = [] } =
      mod.modResults;
    Object.assign(mod.modResults, {
      AlipayReturnScheme: RETURN_SCHEME,
      LSApplicationQueriesSchemes: [...new Set([...queried, 'alipay', 'alipays'])],
      CFBundleURLTypes: [
        ...urlTypes.filter((type) => type.CFBundleURLName !== URL_NAME),
        { CFBundleURLName: URL_NAME, CFBundleURLSchemes: [RETURN_SCHEME] },
      ],
    });
    return mod;
  });
}
