import PlayIcon from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Video from "react-native-video";
import { fixedColors, radius } from "core/theme/theme";

/** A paused player draws the first frame, so the server needs no video decoder. */
export function VideoPoster({ url }: { url: string }): ReactNode {
  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
        <Video source={{ uri: url }} paused muted resizeMode="cover" style={styles.video} />
      </View>
      <View aria-hidden style={styles.playButton}>
        <PlayIcon size={24} color={fixedColors.white} fill={fixedColors.white} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
  video: { width: "100%", height: "100%" },
  playButton: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: fixedColors.scrim,
  },
});
