require("@shopify/react-native-skia/jestSetup.js");

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

afterEach(() => setTimeZone("UTC"));

jest.mock("expo-camera", () => require("./expo-camera-mock"));
