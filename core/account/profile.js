// What a profile and a piece of feedback may hold.
import { readText } from '../text/readText.js';

const MAX_NAME_LENGTH = 30;
const MAX_BIO_LENGTH = 200;
const MAX_FEEDBACK_LENGTH = 2000;

export const THEME_IDS = ['daylight', 'night', 'sakura', 'matcha', 'ocean'];

export const readDisplayName = (typed) =>
  readText(typed.replace(/\s+/g, ' '), { max: MAX_NAME_LENGTH });
export const readBio = (typed) => readText(typed, { max: MAX_BIO_LENGTH, required: false });
export const readFeedback = (typed) => readText(typed, { max: MAX_FEEDBACK_LENGTH });
