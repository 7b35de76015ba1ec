// What a request, a bid, a message and a payout account may hold.
import { readAddress } from '../account/address.js';
import { Problem } from '../Problem.js';
import { readText } from '../text/readText.js';
import { addDays, isDay } from './days.js';

const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_REQUEST_IMAGES = 6;
export const MAX_BIDS = 200;
export const MAX_DAYS_AHEAD = 365;
export const WIDTH_LIMITS = { min: 1, max: 1000 };
export const DAYS_LIMITS = { min: 1, max: MAX_DAYS_AHEAD };

const oneLine = (typed) => typed.replace(/\s+/g, ' ');

export const readTitle = (typed) => readText(oneLine(typed), { max: 60 });
export const readDescription = (typed) => readText(typed, { max: MAX_DESCRIPTION_LENGTH });
export const readBidNote = (typed) => readText(typed, { max: 500, required: false });
export const readMessage = (typed) => readText(typed, { max: 2000, required: false });
export const readReason = (typed) => readText(typed, { max: 1000 });

// Alipay compares names exactly, and holds a Chinese one without spaces.
const SPACE_IN_CHINESE = /([\u3400-\u9fff]) (?=[\u3400-\u9fff])/g;

export const readRealName = (typed) =>
  readText(oneLine(typed).replace(SPACE_IN_CHINESE, '$1'), { max: 60 });

export function readDeadline(day, today) {
  if (!isDay(day)) throw new Problem('commissions.badDeadline');
  if (day < today) throw new Problem('commissions.deadlinePassed');
  // The two days allow for time zones.
  if (day > addDays(today, MAX_DAYS_AHEAD + 2)) throw new Problem('commissions.badDeadline');
  return day;
}

export const readAlipayLogin = (typed) => readAddress(typed).value;
