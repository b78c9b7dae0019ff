import { Image, StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { coverSvg } from "@assets/covers";

/**
 * Fills its box with a drawn scene. A photo is laid over the scene, which therefore shows while the
 * photo loads and if it cannot.
 */
export default function CoverPhoto({ scene, variant, photoUri, style, children }) {
  return (
    <View style={[styles.box, style]}>
      <View style={styles.picture} aria-hidden>
        <SvgXml xml={coverSvg(scene, variant)} width="100%" height="100%" />
        {photoUri ? <Image source={{ uri: photoUri }} style={styles.picture} /> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: "hidden" },
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
});
