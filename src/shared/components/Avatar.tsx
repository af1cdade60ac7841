import { getThumbnailUrl } from "@kithline/domain/media/media";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "core/theme/theme";
import { useTheme } from "core/theme/use-theme";
import { getInitials } from "shared/utils/format";
import { Text } from "./Text";

const AVATAR_TONES: readonly Tone[] = ["accent", "blue", "amber", "red", "violet"];
const OUTLINE_WIDTH = 4;

interface AvatarProps {
  person: { name: string; photoUrl?: string | null };
  size?: number;
  /** Separates the avatar from a banner that it overlaps. */
  hasOutline?: boolean;
}

function pickTone(name: string): Tone {
  const sum = Array.from(name).reduce((total, character) => total + character.charCodeAt(0), 0);
  return AVATAR_TONES[sum % AVATAR_TONES.length] ?? "accent";
}

/** The initials stay under the photo, so they show while it loads and when it cannot. */
export function Avatar({ person, size = 40, hasOutline = false }: AvatarProps): ReactNode {
  const { colors, tones } = useTheme();
  const tone = pickTone(person.name);
  const borderRadius = size / 4.5;
  const outlineStyle = {
    padding: OUTLINE_WIDTH,
    borderRadius: borderRadius + OUTLINE_WIDTH,
    backgroundColor: colors.page,
  };
  const tileStyle = {
    width: size,
    height: size,
    borderRadius,
    backgroundColor: tones[tone].background,
  };

  return (
    <View aria-hidden style={hasOutline && outlineStyle}>
      <View style={[styles.tile, tileStyle]}>
        <Text
          weight="semibold"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.37, lineHeight: size * 0.6 }}
        >
          {getInitials(person.name)}
        </Text>
        {person.photoUrl ? (
          <Image
            accessibilityLabel=""
            source={getThumbnailUrl(person.photoUrl)}
            recyclingKey={person.photoUrl}
            style={StyleSheet.absoluteFill}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
