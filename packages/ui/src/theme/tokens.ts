/** Colours on a gradient or on map imagery, which look the same in both themes. */
const fixedColors = {
  onGradient: "#FFFFFF",
  onGradientSecondary: "#E1ECF4",
  gradientOverlay: "rgba(255, 255, 255, 0.16)",
  waterGradientAction: "#0D4590",
  cropGradientAction: "#10432F",
  warningGradientAction: "#6E3D00",
  emergencyGradientAction: "#86200F",
  onMap: "#FFFFFF",
  dangerSolid: "#CF3A24",
  onDangerSolid: "#FFFFFF",
};

const lightColors = {
  ...fixedColors,
  background: "#F4F6F0",
  surface: "#FFFFFF",
  surfaceMuted: "#E8ECE3",
  border: "#DCE1D6",
  outline: "#7F8C83",
  text: "#14201A",
  textSecondary: "#55635A",
  primary: "#17694A",
  primaryContainer: "#DFF0E6",
  onPrimary: "#FFFFFF",
  water: "#145FB8",
  waterContainer: "#E0EDFC",
  warning: "#8A5200",
  warningContainer: "#FDF0D5",
  danger: "#B3321C",
  dangerContainer: "#FCE6E0",
  inverseSurface: "#1D2A23",
  onInverseSurface: "#F4F6F0",
  inversePrimary: "#5FD39A",
  sun: "#D9820B",
  cloud: "#7F8C83",
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  ...fixedColors,
  background: "#0B100D",
  surface: "#171E1A",
  surfaceMuted: "#222B25",
  border: "#29332D",
  outline: "#68766D",
  text: "#E9F0EA",
  textSecondary: "#9DAAA1",
  primary: "#5FD39A",
  primaryContainer: "#16301F",
  onPrimary: "#06210F",
  water: "#7DB8FA",
  waterContainer: "#14283F",
  warning: "#F2B84B",
  warningContainer: "#33280F",
  danger: "#FF8F7A",
  dangerContainer: "#3A1A14",
  inverseSurface: "#E9F0EA",
  onInverseSurface: "#14201A",
  inversePrimary: "#17694A",
  sun: "#F2B84B",
  cloud: "#9DAAA1",
};

export type Tone = "neutral" | "primary" | "water" | "warning" | "danger";

export const toneColors: Record<Tone, { foreground: ColorRole; background: ColorRole }> = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  primary: { foreground: "primary", background: "primaryContainer" },
  water: { foreground: "water", background: "waterContainer" },
  warning: { foreground: "warning", background: "warningContainer" },
  danger: { foreground: "danger", background: "dangerContainer" },
};

const sharedTokens = {
  gradients: {
    water: ["#1768C4", "#0D4590"],
    crop: ["#1B6B4B", "#10432F"],
    warning: ["#975708", "#6E3D00"],
    emergency: ["#C23520", "#86200F"],
  },
  scales: {
    /** Worst first. */
    health: ["#C2452D", "#EE9A3A", "#F2CF63", "#9CCB7B", "#4BA66B", "#1D7A55"],
    /** Shallowest first. */
    depth: ["#C4E0FA", "#79B5EE", "#2A78D0", "#0C3F8A"],
  },
  map: {
    ground: ["#33452A", "#3F4F2C", "#575234", "#2E4026", "#4A5330", "#60573B"],
    track: "#7A7550",
    tree: "#1C2B1A",
    outline: "#FFFFFF",
    fill: "rgba(95, 211, 154, 0.3)",
    savedField: "rgba(255, 255, 255, 0.28)",
    label: "#FFFFFF",
    onLabel: "#14201A",
    accent: "#17694A",
    invalid: "#FF6B52",
    position: "#2A78D0",
    scrim: "rgba(11, 16, 13, 0.6)",
    cloud: "#B4BBB6",
    cloudHatch: "#7F8C83",
  },
  radii: { card: 24, tile: 16, full: 999 },
  spacing: { screen: 16, gap: 12 },
  sizes: { touchTarget: 48, button: 54 },
} as const;

export const themes = {
  light: { ...sharedTokens, isDark: false, colors: lightColors },
  dark: { ...sharedTokens, isDark: true, colors: darkColors },
};

export type Theme = typeof themes.light;
