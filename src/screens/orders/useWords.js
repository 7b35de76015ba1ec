// Names, titles and days as the commission screens show them.
import { useTranslation } from 'react-i18next';

import { noonOf } from '../../../core/commissions/days.js';
import { useFormat } from '../../hooks/useFormat.js';

/** A deleted account leaves its name and its requests' titles blank. */
export function useWords() {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    t,
    format,
    nameOf: (person) => person?.displayName || t('account.deletedPerson'),
    titleOf: (request) => request?.title || t('commissions.commission'),
    dayOf: (day) => format.date(noonOf(day)),
  };
}
