export type Tone = "neutral" | "accent" | "blue" | "amber" | "red" | "violet";

interface ToneColors {
  foreground: string;
  background: string;
}

export interface Theme {
  isDark: boolean;
  colors: {
    page: string;
    card: string;
    muted: string;
    hairline: string;
    edge: string;
    main: string;
    secondary: string;
    hint: string;
  };
  tones: Record<Tone, ToneColors>;
}

/** A text or icon colour: a text level, a tone's foreground, or the page colour for ink fills. */
export type ForegroundColor = "main" | "secondary" | "hint" | "page" | Tone;

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    page: "#FFFFFF",
    card: "#FAFAFA",
    muted: "#F4F4F5",
    hairline: "#E4E4E7",
    edge: "#D1D1D6",
    main: "#1A1A1E",
    secondary: "#51525C",
    hint: "#6B6B76",
  },
  tones: {
    neutral: { foreground: "#51525C", background: "#F4F4F5" },
    accent: { foreground: "#0B7468", background: "#DDF5F0" },
    blue: { foreground: "#175CD3", background: "#E3EDFF" },
    amber: { foreground: "#A8480A", background: "#FEF0C7" },
    red: { foreground: "#C4281C", background: "#FEE4E2" },
    violet: { foreground: "#6335D6", background: "#EEE9FE" },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: "#131316",
    card: "#1A1A1E",
    muted: "#26272B",
    hairline: "#26272B",
    edge: "#3F3F46",
    main: "#FAFAFA",
    secondary: "#C4C4CC",
    hint: "#A0A0AB",
  },
  tones: {
    neutral: { foreground: "#C4C4CC", background: "#26272B" },
    accent: { foreground: "#5FDCC6", background: "#11332F" },
    blue: { foreground: "#8DB4FF", background: "#15284D" },
    amber: { foreground: "#FDC55E", background: "#3D2A0C" },
    red: { foreground: "#FDA29B", background: "#451A17" },
    violet: { foreground: "#BFAEFD", background: "#2B2052" },
  },
};

/** The colours that are the same in both themes. */
export const fixedColors = {
  black: "#000000",
  white: "#FFFFFF",
  brand: lightTheme.tones.accent.foreground,
  bannerStart: "#08483F",
  bannerEnd: "#0F8B7C",
  scrim: "rgba(0, 0, 0, 0.45)",
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radius = { badge: 6, control: 8, card: 12, sheet: 20, full: 999 } as const;
export const layout = {
  gutter: spacing.lg,
  touchTarget: 44,
  controlHeight: 48,
  maxWidth: 520,
} as const;

export const fontFamilies = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
} as const;

export const typography = {
  display: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.semibold, letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.semibold, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
} as const;

export function resolveColor({ colors, tones }: Theme, color: ForegroundColor): string {
  return color in tones ? tones[color as Tone].foreground : colors[color as keyof Theme["colors"]];
}
