// A product list with a search box, which asks the server once the typing pauses.
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEARCH_LENGTH } from '../../../core/shop/fields.js';
import { SearchField } from '../../components/Field.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus.js';

const PAUSE_MS = 250;

/** `noMatches` holds the EmptyState's props while something is searched for. */
export function useProductSearch(queryFor, params) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  const query = usePagedQuery({
    ...queryFor({ ...params, search }),
    placeholderData: keepPreviousData,
  });
  useRefreshOnFocus(query.refetch);

  return {
    query,
    field: (
      <SearchField
        placeholder={t('shop.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
    ),
    noMatches: search
      ? { icon: 'search-outline', title: t('common.noMatches'), message: t('common.noMatchesHint') }
      : null,
  };
}
