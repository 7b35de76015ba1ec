// A work's page: its picture, its story, and the comments on it.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { SectionTitle } from '../../../components/ListRow.js';
import { PagedList } from '../../../components/PagedList.js';
import { QueryOfflineBanner } from '../../../components/QueryStates.js';
import { Fill } from '../../../components/Row.js';
import { Screen } from '../../../components/Screen.js';
import { useIsWide } from '../../../hooks/useIsWide.js';
import { usePagedQuery } from '../../../hooks/usePagedQuery.js';
import { commentsQuery, workQuery } from '../../../services/community/queries.js';
import { GUTTER } from '../../../theme/index.js';
import { MissingScreen } from '../components/MissingScreen.js';
import { refreshingBoth } from '../refreshingBoth.js';
import { CommentBox } from './components/CommentBox.js';
import { CommentRow } from './components/CommentRow.js';
import { WorkMenu } from './components/WorkMenu.js';
import { WorkPicture } from './components/WorkPicture.js';
import { WorkStory } from './components/WorkStory.js';
import { useCommentDraft } from './useCommentDraft.js';

export function WorkScreen({ route }) {
  const { workId } = route.params;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const list = useRef(null);
  const query = useQuery(workQuery(workId));
  const comments = usePagedQuery(commentsQuery(workId));
  const [sentId, setSentId] = useState(null);
  // Held here, because signing in empties the cache and so unmounts all that is below.
  const draft = useCommentDraft(workId, setSentId);
  const conversation = useMemo(() => [...comments.items].reverse(), [comments.items]);

  const isSentShown = comments.items[0]?.id === sentId;
  useEffect(() => {
    if (isSentShown) list.current?.scrollToEnd();
  }, [isSentShown, sentId]);

  const work = query.data;
  if (!work) return <MissingScreen query={query} title={t('community.work.title')} />;

  // The work's own count includes comments that a block hides from this reader.
  const count = comments.data && !comments.hasNextPage ? conversation.length : work.commentCount;
  const header = (
    <>
      {!comments.data && <QueryOfflineBanner query={query} />}
      <Card flush>
        {!isWide && <WorkPicture work={work} />}
        <WorkStory work={work} />
      </Card>
      <SectionTitle style={styles.commentsTitle}>
        {t('community.comments.count', { count })}
      </SectionTitle>
      {comments.hasNextPage && (
        <Button
          compact
          label={t('community.comments.earlier')}
          busy={comments.isFetchingNextPage}
          onPress={comments.loadMore}
        />
      )}
    </>
  );

  return (
    <Screen width={isWide ? 'full' : 'page'} title={work.title} actions={<WorkMenu work={work} />}>
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.stage}>
            <Card flush style={styles.frame}>
              <WorkPicture work={work} />
            </Card>
          </View>
        )}
        <Fill>
          <PagedList
            ref={list}
            query={refreshingBoth(comments, query)}
            header={header}
            data={conversation}
            onEndReached={null}
            ListFooterComponent={null}
            renderItem={({ item }) => <CommentRow comment={item} work={work} />}
            empty={{
              icon: 'chatbubble-outline',
              title: t('community.comments.emptyTitle'),
              message: t('community.comments.emptyMessage'),
            }}
          />
          <CommentBox {...draft} />
        </Fill>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1.1, paddingVertical: GUTTER, paddingLeft: GUTTER },
  frame: { flexShrink: 1 },
  commentsTitle: { paddingBottom: 0 },
});
