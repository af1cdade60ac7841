import { deletePost } from "@kithline/domain/circles/commands";
import type { FeedPost } from "@kithline/domain/circles/post";
import FlagIcon from "lucide-react-native/icons/flag";
import TrashIcon from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useReportSheet } from "features/safety";
import { MenuItem } from "shared/components/MenuItem";
import { Sheet } from "shared/components/Sheet";
import { useConfirm } from "shared/hooks/use-confirm";
import { formatDateAndTime } from "shared/utils/dates";
import { useUser } from "store/session/use-user";
import { callRouteAndPull, submitCommand } from "store/sync/thunks";
import { useAppDispatch } from "store/use-store";

export function PostMenu({
  post,
  isCircleOwner,
}: {
  post: FeedPost;
  isCircleOwner: boolean;
}): ReactNode {
  const { id, createdAt } = post;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const openReportSheet = useReportSheet();
  const isAuthor = useUser().id === post.authorId;

  function confirmDeletion(): void {
    confirm({
      title: "Delete this post?",
      message: "It's removed for everyone in the circle.",
      confirmLabel: "Delete",
      // Only my own posts are on the device, so deleting someone else's needs the server.
      onConfirm: () =>
        dispatch(
          isAuthor ? submitCommand(deletePost, { id }) : callRouteAndPull(deletePost.route, { id }),
        ),
    });
  }

  return (
    <Sheet
      isList
      title={isAuthor ? "Your post" : `Post by ${post.author.name}`}
      description={formatDateAndTime(createdAt)}
    >
      {!isAuthor && (
        <MenuItem
          icon={FlagIcon}
          label="Report post"
          onPress={() => openReportSheet({ targetType: "post", targetId: id })}
        />
      )}
      {(isAuthor || isCircleOwner) && (
        <MenuItem icon={TrashIcon} tone="red" label="Delete post" onPress={confirmDeletion} />
      )}
    </Sheet>
  );
}
