// Hands in the stand-in for Xiaohongshu, which knows one sample post.
import { createXiaohongshu, SAMPLE_SHARE_TEXT } from '../standIns/xiaohongshu.js';

export const shareDev = {
  startStandIns({ print }) {
    const { webFetch, ...site } = createXiaohongshu();
    print(`To try "From link", paste: ${SAMPLE_SHARE_TEXT}`);
    return { gateways: { webFetch }, site };
  },
};
