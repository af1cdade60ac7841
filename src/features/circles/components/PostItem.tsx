import type { FeedPost } from "@kithline/domain/circles/post";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useDrawer } from "core/drawer/use-drawer";
import { layout, spacing } from "core/theme/theme";
import { MediaTile } from "features/media";
import { Avatar } from "shared/components/Avatar";
import { ExpandableText } from "shared/components/ExpandableText";
import { Column, Row } from "shared/components/Stack";
import { Text } from "shared/components/Text";
import { PostMenu } from "./PostMenu";
import { RowIconButton } from "./RowIconButton";

export const POST_ASPECT_RATIO = 16 / 10;

interface PostItemProps {
  post: FeedPost;
  age: string;
  isCircleOwner: boolean;
  /** Set while the post is unsent. */
  outboxEntryId: string | undefined;
}

export function PostItem({ post, age, isCircleOwner, outboxEntryId }: PostItemProps): ReactNode {
  const { openDrawer } = useDrawer();
  return (
    <Column gutter style={styles.post}>
      <Row gap="md" style={styles.byline}>
        <Avatar person={post.author} size={32} />
        <Column fill>
          <Text weight="medium" numberOfLines={1}>
            {post.author.name}
          </Text>
        </Column>
        <Row>
          <Text variant="caption" color="hint">
            {outboxEntryId ? "Sending" : age}
          </Text>
          {!outboxEntryId && (
            <RowIconButton
              icon={EllipsisIcon}
              label={`Options for the post by ${post.author.name}`}
              onPress={() => openDrawer(<PostMenu post={post} isCircleOwner={isCircleOwner} />)}
            />
          )}
        </Row>
      </Row>
      <Column gap="sm">
        <MediaTile media={post} aspectRatio={POST_ASPECT_RATIO} outboxEntryId={outboxEntryId} />
        {/* The list recycles rows, and the key folds the next post's caption again. */}
        <ExpandableText key={post.id} text={post.caption} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { paddingBottom: spacing.md },
  byline: { minHeight: layout.controlHeight },
});
