import AppText from "../AppText";
import Card from "../Card";

const RequestCard = ({ item, onPress }) => (
  <Card onPress={onPress}>
    <AppText>{item.id}</AppText>
  </Card>
);

export default RequestCard;
