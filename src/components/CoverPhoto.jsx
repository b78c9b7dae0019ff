import { memo, useDeferredValue } from "react";
import { Image, StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import colors from "@assets/colors";
import { coverDrawing, FRAME } from "@assets/covers";

const Scene = memo(function Scene({ scene, variant }) {
  const { group, paths } = coverDrawing(scene, variant);
  return (
    <Svg width="100%" height="100%" {...FRAME}>
      <G {...group}>
        {paths.map((path, index) => (
          <Path key={index} {...path} />
        ))}
      </G>
    </Svg>
  );
});

/** Fills its box with a drawn scene, which still shows while a photo loads and if it cannot. */
export default function CoverPhoto({ scene, variant, photoUri, style, children }) {
  // A grid of scenes is hundreds of paths, so words and prices are drawn first.
  const isSceneDue = useDeferredValue(true, false);

  return (
    <View style={[styles.box, style]}>
      <View style={styles.picture} aria-hidden>
        {isSceneDue && <Scene scene={scene} variant={variant} />}
        {photoUri ? <Image source={{ uri: photoUri }} style={styles.picture} /> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: "hidden", backgroundColor: colors.mist },
  picture: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0, pointerEvents: "none" },
});
