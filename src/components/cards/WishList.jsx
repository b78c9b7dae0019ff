import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import AppText from "../AppText";
import Card from "../Card";
import Glyph from "../Glyph";

// What needs a word with the client comes first.
const STATUSES = {
  notIncluded: { icon: CircleX, tone: "bad" },
  changed: { icon: RefreshCw, tone: "note" },
  met: { icon: CircleCheck, tone: "good" },
};

const Wish = ({ label, status, note }) => {
  const { t } = useTranslation();
  const { icon, tone } = STATUSES[status];

  return (
    <View accessible role="listitem" style={styles.wish}>
      <Glyph icon={icon} size={18} tone={tone} style={styles.icon} />
      <View style={styles.words}>
        <View style={styles.wish}>
          <AppText variant="label" style={styles.words}>
            {label}
          </AppText>
          <AppText variant="tag" tone={tone} style={styles.icon}>
            {t(`proposal.wish.${status}`)}
          </AppText>
        </View>
        {note ? (
          <AppText variant="meta" tone="slate">
            {note}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};

/** The client's wishes, with the places left out as wishes that were not met. */
export function listWishes({ wishes, omitted }) {
  const leftOut = omitted
    .filter(({ reason }) => !wishes.some(({ note }) => note === reason))
    .map(({ place, reason }) => ({ label: place, status: "notIncluded", note: reason }));
  return [...leftOut, ...wishes];
}

/** The wishes against the plan. Nothing when there are none. */
const WishList = (plan) => {
  const all = listWishes(plan);
  if (all.length === 0) return null;

  return (
    <Card flat role="list" style={styles.list}>
      {Object.keys(STATUSES)
        .flatMap((status) => all.filter((wish) => wish.status === status))
        .map((wish, index) => (
          <Wish key={index} {...wish} />
        ))}
    </Card>
  );
};

export default WishList;

const styles = StyleSheet.create({
  list: { gap: 12 },
  wish: { flexDirection: "row", gap: 10 },
  icon: { paddingTop: 2 },
  words: { flex: 1 },
});
