// Cart lines set against the shop's prices and stock as they are now.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MAX_QUANTITY, reviewCart } from '../../../core/shop/cart.js';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus.js';
import { shopApi } from '../../services/api/shopApi.js';

const asLastSeen = ({ productId, title, image, priceFen }) => ({
  id: productId,
  title,
  images: [image],
  priceFen,
  stock: MAX_QUANTITY,
});

/** `offers` are the lines that can be bought. Until the server answers, each is as last seen. */
export function useReviewedLines(lines) {
  const ids = lines.map((line) => line.productId).sort();
  const query = useQuery({
    queryKey: ['shop', 'lookUp', ids],
    queryFn: async () => ({ ids, products: await shopApi.lookUp(ids) }),
    enabled: ids.length > 0,
    placeholderData: keepPreviousData,
    // An old answer could be older than the lines, and would report changes backwards.
    gcTime: 0,
    meta: { keep: false },
  });
  useRefreshOnFocus(query.refetch);

  const { ids: asked = [], products = [] } = query.data ?? {};
  const unasked = lines.filter((line) => !asked.includes(line.productId));
  const reviews = reviewCart(lines, [...products, ...unasked.map(asLastSeen)]);
  return { query, reviews, offers: reviews.flatMap(({ offer }) => offer ?? []) };
}
