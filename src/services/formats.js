// Formatters for one language, built once because Intl objects are slow to make on a phone.
import i18next from 'i18next';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

const startOfDay = (time) => new Date(time).setHours(0, 0, 0, 0);

function createFormats(language) {
  const t = i18next.getFixedT(language);
  const lazily = (Format, options) => {
    let formatter;
    return (value) => (formatter ??= new Format(language, options)).format(value);
  };
  const numbers = (options) => lazily(Intl.NumberFormat, options);
  const times = (options) => {
    const format = lazily(Intl.DateTimeFormat, options);
    return (time) => format(new Date(time));
  };

  const twoDecimals = numbers({ minimumFractionDigits: 2, maximumFractionDigits: 2 });
  const weekday = times({ weekday: 'long' });
  const dayAndMonth = times({ day: 'numeric', month: 'short' });
  const date = times({ day: 'numeric', month: 'short', year: 'numeric' });

  function ago(time, now = Date.now()) {
    const elapsed = now - new Date(time);
    const days = Math.round((startOfDay(now) - startOfDay(time)) / DAY);
    if (elapsed < MINUTE) return t('common.justNow');
    if (elapsed < HOUR) return t('common.minutesAgo', { minutes: Math.floor(elapsed / MINUTE) });
    if (days === 0) return t('common.hoursAgo', { hours: Math.floor(elapsed / HOUR) });
    if (days === 1) return t('common.yesterday');
    if (days < 7) return weekday(time);
    return new Date(time).getFullYear() === new Date(now).getFullYear()
      ? dayAndMonth(time)
      : date(time);
  }

  const number = numbers({ maximumFractionDigits: 1 });
  const beadSize = (mm) => `${number(mm)} mm`;
  const brand = (palette) => (language.startsWith('zh') && palette.brandZh) || palette.brand;
  const paletteName = (palette) => palette.name.replace(palette.brand, brand(palette));

  return {
    number,
    oneDecimal: numbers({ minimumFractionDigits: 1, maximumFractionDigits: 1 }),
    money: (fen) => t('common.yuan', { amount: twoDecimals(fen / 100) }),
    date,
    time: times({ hour: 'numeric', minute: '2-digit' }),
    dateTime: times({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    }),
    ago,
    beadSize,
    brand,
    paletteName,
    palette: (palette) => `${paletteName(palette)} · ${beadSize(palette.beadSizeMm)}`,
  };
}

const byLanguage = {};

export const formatsFor = (language) => (byLanguage[language] ??= createFormats(language));
