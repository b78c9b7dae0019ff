import { useWindowDimensions } from "react-native";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { GUTTER, MAX_CONTENT_WIDTH } from "@assets/metrics";

const DRAWN_FOR = 375;

/** Sizes for the app's live width. `fit` scales at half strength, between 0.9 and 1.15. */
export default function useFit() {
  const width = Math.min(useSafeAreaFrame().width, useWindowDimensions().width);
  const scale = Math.min(1.15, Math.max(0.9, (1 + width / DRAWN_FOR) / 2));
  const fit = (size) => Math.round(size * scale);
  const gutter = fit(GUTTER);
  return { fit, gutter, contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * gutter };
}
