// A request from its first bid to its payout, as its client, a maker or an operator sees it.
import { Banner } from '../../../components/Banner.js';
import {
  PullToRefresh,
  QueryOfflineBanner,
  QueryPlaceholder,
} from '../../../components/QueryStates.js';
import { Screen } from '../../../components/Screen.js';
import { useSheet } from '../../../hooks/useSheet.js';
import { useWords } from '../useWords.js';
import { Bids } from './components/Bids.js';
import { Brief } from './components/Brief.js';
import { Delivery } from './components/Delivery.js';
import { Guidance } from './components/Guidance.js';
import { MoreMenu } from './components/MoreMenu.js';
import { renderNextStep } from './components/NextStep.js';
import { Progress } from './components/Progress.js';
import { Statements } from './components/Statements.js';
import { useRequest } from './useRequest.js';

export function RequestScreen({ route }) {
  const { t, titleOf } = useWords();
  const query = useRequest(route.params.requestId);
  // Held here, because signing in to bid loads the request afresh.
  const bidSheet = useSheet();
  const request = query.error?.status === 404 ? null : query.data;
  if (!request) {
    return (
      <Screen title={t('commissions.commission')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const isAwarded = Boolean(request.deal?.maker);
  return (
    <Screen
      scroll
      width="form"
      title={isAwarded ? titleOf(request) : t('commissions.request')}
      actions={<MoreMenu request={request} />}
      refreshControl={<PullToRefresh query={query} />}
      footer={renderNextStep({ request, bidSheet })}
    >
      <QueryOfflineBanner query={query} />
      {request.hidden && <Banner tone="warning" message={t('commissions.hidden')} />}
      <Guidance request={request} />
      {isAwarded && <Statements request={request} />}
      {request.deal && <Bids request={request} />}
      {isAwarded && <Delivery request={request} />}
      {isAwarded && <Progress request={request} />}
      <Brief request={request} />
      {!request.deal && <Bids request={request} />}
    </Screen>
  );
}
