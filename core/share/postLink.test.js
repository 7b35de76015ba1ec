// Finding a post link in what people paste.
import { findPostLink, parsePictureLink } from './postLink.js';

const ID = '0123456789abcdef01234567';
const USER = 'fedcba9876543210fedcba98';

test.each([
  [
    '42 豆豆发布了一篇小红书笔记，快来看吧！ 😆 Zz9Yy8Xx7 😆 http://xhslink.com/a/Ab3dEf6hIj9k，复制本条信息',
    'https://xhslink.com/a/Ab3dEf6hIj9k',
  ],
  ['小猫🐱 新手... http://xhslink.com/o/2Ab3dEf \n复制后打开', 'https://xhslink.com/o/2Ab3dEf'],
  ['今天做...https://xhslink.cn/o/2Ab3dEf 先复制这段口令~', 'https://xhslink.cn/o/2Ab3dEf'],
  ['【小猫 - 豆豆 | 小红书】 😆 Zz9 😆 http://xhslink.com/m/1Ab3', 'https://xhslink.com/m/1Ab3'],
  ['xhslink.com/Ab3dEf', 'https://xhslink.com/Ab3dEf'],
  ['Http://XHSlink.com/Ab3dEf.', 'https://xhslink.com/Ab3dEf'],
  ['Look ("https://r.rednote.com/o/9Zz")!', 'https://r.rednote.com/o/9Zz'],
  ['https://shop.example/beads then xhslink.cn/o/Ab3', 'https://xhslink.cn/o/Ab3'],
])('finds the short link in %j', (text, url) => {
  expect(findPostLink(text)).toEqual({ url });
});

test.each([
  `https://www.xiaohongshu.com/explore/${ID}?xsec_token=ABmadeUp_-0=&xsec_source=pc_feed`,
  `https://www.xiaohongshu.com/discovery/item/${ID}?type=normal&xsec_token=CBmadeUp%3D`,
  `https://www.xiaohongshu.com/user/profile/${USER}/${ID}?xsec_token=A=`,
  `https://www.rednote.com/discovery/item/${ID}`,
])('keeps the token and finds the post id of %s', (url) => {
  expect(findPostLink(`看 ${url}，好`)).toEqual({ url, postId: ID });
});

test.each([
  '',
  'just words',
  'https://xhslink.com/',
  'https://www.xiaohongshu.com/explore',
  `https://www.xiaohongshu.com/user/profile/${USER}`,
  `https://xiaohongshu.com.other.example/explore/${ID}`,
  `https://notxiaohongshu.example/explore/${ID}`,
  'https://xhslink.com@other.example/a/Ab3',
  'https://other.example/xhslink.com/a/Ab3',
  'https://xhslink.com:8443/a/Ab3',
  'ftp://xhslink.com/a/Ab3',
])('finds no post in %j', (text) => {
  expect(findPostLink(text)).toBeNull();
});

test.each([
  [
    'http://sns-webpic-qc.xhscdn.com/1/k!nd_webp_3',
    'https://sns-webpic-qc.xhscdn.com/1/k!nd_webp_3',
  ],
  ['//sns-web-i10.rednotecdn.com/k?src=A', 'https://sns-web-i10.rednotecdn.com/k?src=A'],
  ['https://ci.xiaohongshu.com/k', 'https://ci.xiaohongshu.com/k'],
  ['https://picasso-static.xiaohongshu.com/logo.png', null],
  ['https://a.xhscdn.com.other.example/k', null],
  ['https://other.example\\.xhscdn.com/k', null],
  ['https://a.xhscdn.com:81/k', null],
])('reads the picture address %s as %s', (address, url) => {
  expect(parsePictureLink(address)).toBe(url);
});
