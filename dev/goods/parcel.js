// A made-up address and tracking number, for sample orders and tests.
export const ADDRESS = {
  name: 'Ann Lin',
  phone: '+8613800138000',
  region: 'Xihu, Hangzhou, Zhejiang',
  street: '88 Wensan Road, flat 502',
  postcode: '310012',
};

export const TRACKING = { carrier: 'SF Express', number: 'SF1234567890' };
