// The button and the sheet with which a maker bids, or changes their bid.
import { useTranslation } from 'react-i18next';

import { DAYS_LIMITS, readBidNote } from '../../../../../core/commissions/fields.js';
import { readPrice, writePrice } from '../../../../../core/money/price.js';
import { readNumber } from '../../../../../core/text/readNumber.js';
import { Button } from '../../../../components/Button.js';
import { TextsSheet } from '../../../../components/commerce/TextsSheet.js';
import { useSignInFirst } from '../../../../hooks/useSignInFirst.js';
import { useUser } from '../../../../stores/sessionStore.js';
import { changesTo, ownBidOn } from '../useRequest.js';

export function PlaceBid({ request, bidSheet: sheet }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const signInFirst = useSignInFirst();
  const bid = ownBidOn(request, useUser());
  const isChange = bid?.state === 'waiting';
  return (
    <>
      <Button
        variant={isChange ? 'outlined' : 'filled'}
        icon="pricetag-outline"
        label={t(isChange ? 'commissions.bid.change' : 'commissions.bid.place')}
        onPress={() => signInFirst(sheet.open)}
      />
      <TextsSheet
        title={t('commissions.yourBid')}
        subtitle={t('commissions.bid.private')}
        submitLabel={t('commissions.bid.send')}
        fields={{
          priceFen: {
            label: t('commissions.bid.price'),
            unit: t('commissions.yuan'),
            inputMode: 'decimal',
          },
          days: { label: t('commissions.bid.days'), inputMode: 'numeric' },
          note: { label: t('commissions.bid.note'), multiline: true },
        }}
        readers={{
          priceFen: (typed) => readPrice(typed, language),
          days: (typed) => readNumber(typed, { language, ...DAYS_LIMITS }),
          note: readBidNote,
        }}
        initial={{
          priceFen: writePrice(bid?.priceFen ?? request.budgetFen, language),
          days: bid && String(bid.days),
          note: bid?.note,
        }}
        onSubmit={changesTo(request).bid}
        {...sheet.props}
      />
    </>
  );
}
