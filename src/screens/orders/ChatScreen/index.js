// The private chat between a client and a maker.
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner.js';
import {
  NextPageFooter,
  QueryOfflineBanner,
  QueryPlaceholder,
} from '../../../components/QueryStates.js';
import { Screen } from '../../../components/Screen.js';
import { EmptyState } from '../../../components/States.js';
import { GUTTER, space } from '../../../theme/index.js';
import { useWords } from '../useWords.js';
import { Composer } from './components/Composer.js';
import { Message } from './components/Message.js';
import { useChat } from './useChat.js';

export function ChatScreen({ route }) {
  const { t, nameOf, titleOf } = useWords();
  const { thread, messages, firstUnread, send } = useChat(route.params.threadId);
  const list = useRef(null);
  if (!thread.data || !messages.data) {
    return (
      <Screen title={t('commissions.chat.open')}>
        <QueryPlaceholder query={thread.data ? messages : thread} />
      </Screen>
    );
  }

  const { client, maker, side, canWrite } = thread.data;
  const others = [client, maker].filter((person) => person !== thread.data[side]);
  // An operator reads along with the maker on the right.
  const onTheRight = thread.data[side ?? 'maker'];

  async function sendAndShow(text, picture) {
    await send(text, picture);
    list.current?.scrollToOffset({ offset: 0 });
  }

  const renderMessage = ({ item, index }) => (
    <Message
      message={item}
      earlier={messages.items[index + 1]}
      sender={item.senderId === client.id ? client : maker}
      isOwn={item.senderId === onTheRight.id}
      isNamed={!side}
      isFirstUnread={item === firstUnread}
    />
  );

  const closed = (
    <Banner
      icon="lock-closed-outline"
      message={t(side ? 'commissions.errors.chatClosed' : 'commissions.chat.readOnly')}
    />
  );
  return (
    <Screen
      title={others.map(nameOf).join(' · ')}
      subtitle={titleOf(thread.data)}
      footer={canWrite ? <Composer onSend={sendAndShow} /> : closed}
    >
      <QueryOfflineBanner query={thread} style={styles.offline} />
      {messages.items.length === 0 ? (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('commissions.chat.empty')}
          message={canWrite && t('commissions.chat.emptyHint')}
        />
      ) : (
        <FlatList
          ref={list}
          inverted
          data={messages.items}
          renderItem={renderMessage}
          onEndReached={messages.loadMore}
          ListFooterComponent={<NextPageFooter query={messages} />}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.messages}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offline: { margin: GUTTER, marginBottom: 0 },
  messages: { paddingHorizontal: GUTTER, paddingVertical: space.sm },
});
