import { getClockOffset, shiftDate } from "@neerbhoomi/dev/testing/clock";
import "@neerbhoomi/ui/src/theme";

shiftDate(getClockOffset());
// React records a stack trace for every element. Jest raises this limit from Node's 10 to 100.
Error.stackTraceLimit = 10;

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@lodev09/react-native-true-sheet", () =>
  require("@lodev09/react-native-true-sheet/mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path: string) => `neerbhoomi://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", regionCode: "IN" }],
  getCalendars: () => [{ timeZone: "Asia/Kolkata" }],
}));
// LegendList renders no row before a layout event, and Jest computes no layout.
jest.mock("@legendapp/list/react-native", () => ({
  LegendList: (props: object) =>
    require("react").createElement(require("react-native").FlatList, {
      ...props,
      initialNumToRender: 100,
    }),
}));
