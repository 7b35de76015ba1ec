// A paged list of works as masonry cards, with all its states.
import { MasonryGrid } from '../../../components/MasonryGrid.js';
import {
  NextPageFooter,
  PullToRefresh,
  QueryPlaceholder,
} from '../../../components/QueryStates.js';
import { WorkCard } from './WorkCard.js';

const renderWork = ({ item }) => <WorkCard work={item} />;

export function WorkGrid({ query, empty, ...grid }) {
  return (
    <MasonryGrid
      data={query.items}
      renderItem={renderWork}
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      refreshControl={<PullToRefresh query={query} />}
      ListEmptyComponent={query.data ? empty : <QueryPlaceholder query={query} />}
      ListFooterComponent={<NextPageFooter query={query} />}
      {...grid}
    />
  );
}
