import { getThumbnailUrl } from "@kithline/domain/media/media";
import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "core/theme/theme";
import { createThemedStyles } from "core/theme/use-theme";
import { Icon } from "shared/components/Icon";
import { Touchable } from "shared/components/Touchable";
import { useReloadKey } from "../hooks/use-reload-key";
import type { MediaItem } from "../media-item";
import { MediaViewer } from "./MediaViewer";
import { UploadStatus } from "./UploadStatus";
import { VideoPoster } from "./VideoPoster";

interface MediaTileProps {
  media: MediaItem;
  /** The outbox entry that uploads `media`. While it waits, the tile shows progress and Cancel. */
  outboxEntryId?: string;
  aspectRatio?: number;
  onLongPress?: () => void;
}

/** A preview that fills its parent's width and opens the full-screen viewer. */
export function MediaTile({
  media,
  outboxEntryId,
  aspectRatio = 4 / 3,
  onLongPress,
}: MediaTileProps): ReactNode {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { reloadKey, markFailed } = useReloadKey();
  const isVideo = media.mediaType === "video";

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={isVideo ? "Play video" : "View photo"}
        style={[styles.preview, { aspectRatio }]}
        onPress={() => setIsViewerOpen(true)}
        onLongPress={onLongPress}
      >
        {isVideo ? (
          <VideoPoster
            key={`${media.mediaUrl}/${reloadKey}`}
            url={media.mediaUrl}
            onError={markFailed}
          />
        ) : (
          <>
            <Icon icon={ImageIcon} size={32} color="hint" />
            <Image
              key={reloadKey}
              accessibilityLabel=""
              source={getThumbnailUrl(media.mediaUrl)}
              recyclingKey={media.mediaUrl}
              style={StyleSheet.absoluteFill}
              onError={markFailed}
            />
          </>
        )}
      </Touchable>
      {outboxEntryId ? <UploadStatus entryId={outboxEntryId} /> : null}
      {isViewerOpen && <MediaViewer media={media} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: "100%",
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: colors.muted,
  },
  preview: { alignItems: "center", justifyContent: "center" },
}));
