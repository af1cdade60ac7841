import { StatusBar } from "expo-status-bar";
import CloudOffIcon from "lucide-react-native/icons/cloud-off";
import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Video from "react-native-video";
import { darkTheme, fixedColors, spacing } from "core/theme/theme";
import { ThemeContext } from "core/theme/use-theme";
import { Button } from "shared/components/Button";
import { EmptyState } from "shared/components/EmptyState";
import { IconButton } from "shared/components/IconButton";
import type { MediaItem } from "../media-item";
import { ZoomableImage } from "./ZoomableImage";

function ViewerContent({ mediaUrl, mediaType }: MediaItem): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);
  const markFailed = (): void => setHasFailed(true);

  if (hasFailed) {
    return (
      <EmptyState
        icon={CloudOffIcon}
        title={mediaType === "video" ? "This video didn't play" : "This photo didn't load"}
        message="Check your signal and try again. It may also have been deleted."
      >
        <Button variant="secondary" label="Retry" onPress={() => setHasFailed(false)} />
      </EmptyState>
    );
  }
  if (mediaType === "image") return <ZoomableImage url={mediaUrl} onError={markFailed} />;
  return (
    <Video
      source={{ uri: mediaUrl }}
      controls
      ignoreSilentSwitch="ignore"
      resizeMode="contain"
      style={styles.content}
      onError={markFailed}
    />
  );
}

interface MediaViewerProps {
  media: MediaItem;
  onClose: () => void;
}

export function MediaViewer({ media, onClose }: MediaViewerProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      aria-label="Media viewer"
      animationType="fade"
      statusBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeContext value={darkTheme}>
        <StatusBar style="light" />
        {/* On Android a modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
          <IconButton
            icon={XIcon}
            label="Close viewer"
            style={styles.closeButton}
            onPress={onClose}
          />
          <View style={styles.content}>
            <ViewerContent mediaUrl={media.mediaUrl} mediaType={media.mediaType} />
          </View>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: fixedColors.black },
  closeButton: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
  content: { flex: 1, overflow: "hidden" },
});
