// The rules for what buyers and the operator type, shared by forms and routes.
import { readPhone } from '../account/address.js';
import { Problem } from '../Problem.js';
import { readText } from '../text/readText.js';

export const CATEGORIES = ['finished', 'beads', 'tools', 'accessories'];
export const MAX_PRODUCT_PICTURES = 6;
export const MAX_STOCK = 1_000_000;
export const MAX_SEARCH_LENGTH = 100;

const text = (rule) => (typed) => readText(typed, rule);

// For a parcel's label: one line, with plain digits and letters.
const label = (rule) => (typed) =>
  readText(
    typed.replace(/[０-９Ａ-Ｚａ-ｚ]/g, (wide) => wide.normalize('NFKC')).replace(/\s+/g, ' '),
    rule,
  );

export const PRODUCT_TEXTS = {
  title: text({ max: 80 }),
  description: text({ max: 2000, required: false }),
};

export function readProductPictures(pictures) {
  if (pictures.length === 0) throw new Problem('shop.pictureNeeded');
  return pictures;
}

export const ADDRESS_FIELDS = {
  name: label({ max: 60 }),
  phone: (typed) => readPhone(typed),
  region: label({ max: 120 }),
  street: label({ max: 200 }),
  postcode: label({ max: 16, required: false }),
};

function readTrackingNumber(typed) {
  const number = readText(typed, { max: 60 }).normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
  if (!/^[A-Z\d]{5,}$/.test(number)) throw new Problem('shop.badTrackingNumber');
  return number;
}

export const TRACKING_FIELDS = {
  carrier: text({ max: 40, required: false }),
  number: readTrackingNumber,
};

/** A buyer's reason for wanting a refund, or the operator's for declining. */
export const readRefundNote = text({ max: 500 });
