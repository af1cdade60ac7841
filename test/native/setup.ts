import "react-native-gesture-handler/jestSetup";

// React captures a stack trace for each element in development, and Jest's limit is 100 frames.
Error.stackTraceLimit = 6;

// Each library's own Jest mock, where it ships one.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// Metro loads this source. Jest would load the CommonJS build, whose gestures are not worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);

// FlashList draws nothing until it is measured, and Jest has no layout.
jest.mock("@shopify/flash-list", () => require("../stand-ins/flash-list"));

jest.mock("expo-camera", () => require("../stand-ins/camera"));

// On Android, importing the picker requires its native module.
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

// The library takes a global Buffer to mean Node's full TextDecoder. A phone has neither.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const encoding = jest.requireActual("@exodus/bytes/encoding-lite.js");
  globalThis.Buffer = nodeBuffer;
  return encoding;
});
