import PlayIcon from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Video, { type BufferConfig } from "react-native-video";
import { fixedColors, radius } from "core/theme/theme";

// By default a paused player downloads most of a one-minute video.
const BUFFER_SECONDS = 1;
const ANDROID_BUFFER_CONFIG: BufferConfig = {
  minBufferMs: BUFFER_SECONDS * 1_000,
  maxBufferMs: BUFFER_SECONDS * 1_000,
  bufferForPlaybackMs: 500,
  bufferForPlaybackAfterRebufferMs: 500,
};

/** A paused player draws the first frame, so the server needs no video decoder. */
export function VideoPoster({ url, onError }: { url: string; onError: () => void }): ReactNode {
  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
        <Video
          source={{ uri: url, bufferConfig: ANDROID_BUFFER_CONFIG }}
          preferredForwardBufferDuration={BUFFER_SECONDS}
          paused
          muted
          // Leaves another app's audio playing on Android. A muted player on iOS already does.
          disableFocus
          preventsDisplaySleepDuringVideoPlayback={false}
          resizeMode="cover"
          style={styles.video}
          onError={onError}
        />
      </View>
      <View aria-hidden style={styles.playButton}>
        <PlayIcon size={24} color={fixedColors.white} fill={fixedColors.white} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: "none" },
  // The browser's player ignores `resizeMode`.
  video: { width: "100%", height: "100%", objectFit: "cover" },
  playButton: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: fixedColors.scrim,
  },
});
