import AppText from "../AppText";
import Card from "../Card";

const PackageTile = ({ item, onPress }) => (
  <Card onPress={onPress}>
    <AppText>{item.id}</AppText>
  </Card>
);

export default PackageTile;
