// Stand-ins for the libraries whose native halves do not exist under Jest.
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);

// Nothing is laid out under Jest, so lists are told that they fill a phone.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

// The preset's Modal never reports its dismissal, which iOS does a moment after it is hidden.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { default: PresetModal } = jest.requireActual("@react-native/jest-preset/jest/mocks/Modal");
  class Modal extends PresetModal {
    componentDidUpdate(before) {
      if (!before.visible || this.props.visible) return;
      setTimeout(() => {
        this.isDismissed = true;
        this.props.onDismiss?.();
      });
    }
  }
  return { __esModule: true, default: Modal };
});
