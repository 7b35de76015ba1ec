// A thread that follows the server while it is open, and marks what has been read.
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { UNREAD_KEY } from '../../../hooks/useUnreadMessages.js';
import { commissionsApi } from '../../../services/api/commissionsApi.js';
import { queryClient } from '../../../services/api/queryClient.js';
import { uploadPicture } from '../../../services/pictures/uploadPicture.js';

const POLL_MS = 2500;

export function useChat(threadId) {
  // Only this small summary is polled. The messages are read when it says that there are more.
  const thread = useQuery({
    queryKey: ['commissions', 'thread', threadId],
    queryFn: () => commissionsApi.thread(threadId),
    enabled: useIsFocused(),
    refetchInterval: POLL_MS,
  });
  const messages = usePagedQuery({
    queryKey: ['commissions', 'messages', threadId],
    fetchPage: (cursor) => commissionsApi.messages(threadId, cursor),
  });
  const { mutate: markRead } = useMutation({
    mutationFn: (number) => commissionsApi.markRead(threadId, number),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNREAD_KEY }),
  });

  const [atOpening, setAtOpening] = useState(null);
  if (!atOpening && thread.isFetchedAfterMount && thread.isSuccess) setAtOpening(thread.data);

  const { lastMessage, lastRead, side } = thread.data ?? {};
  const newest = messages.items[0]?.number ?? 0;
  const { refetch } = messages;
  // With `dataUpdatedAt` listed, whatever fails here is tried again at the next poll.
  useEffect(() => {
    if (lastMessage > newest) refetch({ cancelRefetch: false });
    if (atOpening && side && newest > lastRead) markRead(newest);
  }, [thread.dataUpdatedAt, atOpening, lastMessage, lastRead, side, newest, refetch, markRead]);

  async function send(text, picture) {
    const imageId = picture ? (await uploadPicture(picture)).id : undefined;
    await commissionsApi.send(threadId, { text, imageId });
    refetch();
  }

  const wasUnread = ({ number, senderId }) =>
    number > atOpening.lastRead &&
    number <= atOpening.lastMessage &&
    senderId !== atOpening[side].id;
  const firstUnread = atOpening?.side && side && messages.items.filter(wasUnread).at(-1);

  return { thread, messages, firstUnread, send };
}
