// The Orders tab: the board of open requests, one's own requests, and one's jobs.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { ChipGroup } from '../../components/Chip.js';
import { IconButton } from '../../components/IconButton.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus.js';
import { useSignInFirst } from '../../hooks/useSignInFirst.js';
import { useUnreadMessages } from '../../hooks/useUnreadMessages.js';
import { commissionsApi } from '../../services/api/commissionsApi.js';
import { useUser } from '../../stores/sessionStore.js';
import { RequestCard } from './components/RequestCard.js';

const EMPTY_ICONS = {
  board: 'newspaper-outline',
  mine: 'sparkles-outline',
  jobs: 'hammer-outline',
};

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const signInFirst = useSignInFirst();
  const [chosen, setChosen] = useState('board');
  const list = useUser() ? chosen : 'board';
  const query = usePagedQuery({ queryKey: ['commissions', list], fetchPage: commissionsApi[list] });
  const unread = useUnreadMessages();
  useRefreshOnFocus(query.refetch);

  const open = (route) => signInFirst(() => navigation.navigate(route));
  const choose = (name) =>
    name === 'board' ? setChosen(name) : signInFirst(() => setChosen(name));

  const header = (
    <>
      <Button
        variant="filled"
        icon="add"
        label={t('commissions.post')}
        onPress={() => open('PostRequest')}
      />
      <ChipGroup
        scroll
        onPage
        label={t('common.tabs.orders')}
        value={list}
        onChange={choose}
        options={Object.keys(EMPTY_ICONS).map((value) => ({
          value,
          label: t(`commissions.lists.${value}.name`),
          icon: unread[value] > 0 ? 'notifications' : undefined,
        }))}
      />
    </>
  );

  return (
    <Screen
      tab
      title={t('common.tabs.orders')}
      subtitle={t('commissions.subtitle')}
      actions={
        <>
          <IconButton
            icon="cube-outline"
            label={t('account.shopOrders')}
            onPress={() => open('ShopOrders')}
          />
          <IconButton
            icon="wallet-outline"
            label={t('account.earnings')}
            onPress={() => open('Earnings')}
          />
        </>
      }
    >
      <PagedList
        query={query}
        header={header}
        renderItem={({ item }) => <RequestCard request={item} showStatus={list !== 'board'} />}
        empty={{
          icon: EMPTY_ICONS[list],
          title: t(`commissions.lists.${list}.empty`),
          message: t(`commissions.lists.${list}.hint`),
        }}
      />
    </Screen>
  );
}
