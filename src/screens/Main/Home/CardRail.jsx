import { View } from "react-native";
import Rail from "@components/Rail";
import Section from "@components/Section";
import useFit from "@hooks/useFit";

const WIDEST_CARD = 340;
const PEEK = 28;

/** A titled row of cards, with the next one peeking in. Nothing when there are no `items`. */
const CardRail = ({ items, card: CardOfItem, width, onOpen, ...section }) => {
  const { contentWidth } = useFit();
  if (items.length === 0) return null;
  const wide = items.length === 1 ? contentWidth : Math.min(WIDEST_CARD, contentWidth - PEEK);

  return (
    <Section {...section}>
      <Rail>
        {items.map((item) => (
          <View key={item.id} style={{ width: width ?? wide }}>
            <CardOfItem item={item} onPress={() => onOpen(item)} />
          </View>
        ))}
      </Rail>
    </Section>
  );
};

export default CardRail;
