import { StyleSheet } from "react-native";
import { radii } from "@assets/metrics";
import MenuRow from "../MenuRow";
import PackageCover from "./PackageCover";

const PackageRow = ({ item, ...rest }) => (
  <MenuRow
    leading={<PackageCover item={item} style={styles.thumbnail} />}
    title={item.title}
    {...rest}
  />
);

export default PackageRow;

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.thumb },
});
