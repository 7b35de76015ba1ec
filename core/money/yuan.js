// Money is a whole number of fen. These turn it into yuan text and back without floating point.
const FEN_PER_YUAN = 100;

/** 1250 → "12.50", the form that Alipay takes. */
export function toYuanText(fen) {
  const cents = String(fen % FEN_PER_YUAN).padStart(2, '0');
  return `${Math.floor(fen / FEN_PER_YUAN)}.${cents}`;
}

/** "12.5" → 1250, or null for anything but plain yuan with at most two decimals. */
export function fromYuanText(text) {
  const parts = /^(\d{1,9})(?:\.(\d{1,2}))?$/.exec(text);
  return parts && Number(parts[1]) * FEN_PER_YUAN + Number((parts[2] ?? '').padEnd(2, '0'));
}
