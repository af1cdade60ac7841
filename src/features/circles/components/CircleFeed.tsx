import { createPost } from "@kithline/domain/circles/commands";
import { ownPostCollection } from "@kithline/domain/circles/post";
import { buildCard } from "@kithline/domain/profile/card";
import ImagesIcon from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { shallowEqual } from "react-redux";
import { SavedListFooter, StaleListNotice } from "features/saved-lists";
import { EmptyState } from "shared/components/EmptyState";
import { List } from "shared/components/List";
import { loadNextPage } from "shared/components/PagedListFooter";
import { Skeleton, SkeletonList } from "shared/components/Skeleton";
import { Column } from "shared/components/Stack";
import { useNow } from "shared/hooks/use-now";
import { useRecordsBy } from "store/records/use-records";
import { useUser } from "store/session/use-user";
import { selectCommandEntries } from "store/sync/selectors";
import { useAppSelector } from "store/use-store";
import { formatPostAge, mergeFeedPosts } from "../feed-posts";
import { useFeed } from "../hooks/use-circle-queries";
import { PostItem } from "./PostItem";
import type { SectionProps } from "./section-props";

const POST_SKELETON = (
  <>
    <SkeletonList rowCount={1} />
    <Column gutter>
      <Skeleton height={200} />
    </Column>
  </>
);

export function CircleFeed({ circle, header }: SectionProps): ReactNode {
  const user = useUser();
  const now = useNow("minute");
  const feed = useFeed(circle);
  const ownPosts = useRecordsBy(ownPostCollection, "circleId", circle.id);
  const entries = useAppSelector((state) => selectCommandEntries(state, createPost), shallowEqual);
  const entryIdsByPostId = new Map(entries.map((entry) => [entry.input.id, entry.id]));

  const isLoading = !feed.items && feed.query.isLoading;
  const posts = mergeFeedPosts({
    loadedPosts: feed.items ?? [],
    hasOlderPosts: feed.hasMore,
    // My sent posts wait for the first page, or they would jump down when it arrives.
    ownPosts: isLoading ? ownPosts.filter(({ id }) => entryIdsByPostId.has(id)) : ownPosts,
    ownCard: buildCard(user, "public"),
  });

  const footer = (
    <SavedListFooter list={feed} skeleton={POST_SKELETON}>
      {posts.length === 0 && (
        <EmptyState
          icon={ImagesIcon}
          title="No posts yet"
          message="Post a photo, or a video of up to a minute. Only this circle's members will see it."
        />
      )}
    </SavedListFooter>
  );
  return (
    <List
      data={posts}
      keyExtractor={(post) => post.id}
      getItemType={(post) => post.mediaType}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => loadNextPage(feed.query)}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          {header}
          <StaleListNotice list={feed} />
        </>
      }
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <PostItem
          post={item}
          age={formatPostAge(item.createdAt, now)}
          isCircleOwner={circle.ownerId === user.id}
          outboxEntryId={entryIdsByPostId.get(item.id)}
        />
      )}
    />
  );
}
