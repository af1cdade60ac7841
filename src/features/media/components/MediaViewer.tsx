import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import XIcon from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Video from "react-native-video";
import { darkTheme, fixedColors, spacing } from "core/theme/theme";
import { ThemeContext } from "core/theme/use-theme";
import { IconButton } from "shared/components/IconButton";
import type { MediaItem } from "../media-item";

interface MediaViewerProps {
  media: MediaItem;
  onClose: () => void;
}

export function MediaViewer({ media, onClose }: MediaViewerProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <ThemeContext value={darkTheme}>
        <StatusBar style="light" />
        <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
          <IconButton icon={XIcon} label="Close" style={styles.closeButton} onPress={onClose} />
          <View style={styles.media}>
            {media.mediaType === "video" ? (
              <Video
                source={{ uri: media.mediaUrl }}
                controls
                paused={false}
                style={styles.media}
              />
            ) : (
              <Image
                accessibilityLabel="Photo"
                source={media.mediaUrl}
                contentFit="contain"
                style={styles.media}
              />
            )}
          </View>
        </View>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: fixedColors.black },
  closeButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  media: { flex: 1 },
});
