import { ActivityIndicator, StyleSheet } from "react-native";
import colors from "@assets/colors";
import { radii, TOUCH_SIZE } from "@assets/metrics";
import useOnline from "@hooks/useOnline";
import AppText from "./AppText";
import Glyph from "./Glyph";
import Tap from "./Tap";

const KINDS = {
  main: { fill: "ink", tone: "paper" },
  second: { fill: "sky", tone: "ink" },
  quiet: { fill: "stone", tone: "ink" },
  danger: { fill: "paper", tone: "bad", edge: "bad" },
  link: { fill: "clear", tone: "note" },
};

/** `needsServer` disables the button while offline. */
const PillButton = ({
  title,
  kind = "main",
  icon,
  compact = false,
  busy = false,
  disabled = false,
  needsServer = false,
  style,
  ...rest
}) => {
  const online = useOnline();
  const blocked = disabled || (needsServer && !online);
  const isLink = kind === "link";
  const { fill, tone, edge } = blocked
    ? { fill: isLink ? "clear" : "stone", tone: "slate" }
    : KINDS[kind];
  const paint = { backgroundColor: colors[fill], borderColor: colors[edge ?? "clear"] };

  return (
    <Tap
      label={title}
      disabled={blocked || busy}
      aria-busy={busy}
      style={[styles.pill, compact && styles.compact, isLink && styles.link, paint, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={colors[tone]} />}
      {icon && !busy && <Glyph icon={icon} size={18} tone={tone} />}
      <AppText variant={compact || isLink ? "strong" : "heading"} tone={tone} style={styles.title}>
        {title}
      </AppText>
    </Tap>
  );
};

export default PillButton;

const styles = StyleSheet.create({
  pill: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: 16 },
  link: { minHeight: TOUCH_SIZE, paddingHorizontal: 0 },
  title: { flexShrink: 1, textAlign: "center" },
});
