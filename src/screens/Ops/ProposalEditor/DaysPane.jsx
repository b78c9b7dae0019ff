import { StyleSheet, View } from "react-native";
import { useTranslation } from "react-i18next";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Pencil from "lucide-react-native/icons/pencil";
import AppText from "@components/AppText";
import Card from "@components/Card";
import DayPlan from "@components/cards/DayPlan";
import FoldPanel from "@components/FoldPanel";
import MenuRow from "@components/MenuRow";
import RoundButton from "@components/RoundButton";
import StatusChip from "@components/StatusChip";
import { Finding } from "./Checks";
import DayMenuSheet from "./sheets/DayMenuSheet";
import NightSheet, { describeStay } from "./sheets/NightSheet";
import { DayTextSheet, ProgramSheet } from "./sheets/TextSheets";

const SMALL_PRINT = ["inclusions", "exclusions", "notes"];

const DaysPane = ({ proposal, editable, openSheet }) => {
  const { t } = useTranslation();
  const { title, intro, route, days, findings, planned } = proposal;

  const pencil = (label, Sheet, props) =>
    editable && <RoundButton icon={Pencil} label={label} onPress={() => openSheet(Sheet, props)} />;

  const renderAction = (day) =>
    pencil(t("desk.changeDay", { day: day.day }), planned ? DayMenuSheet : DayTextSheet, { day });

  const renderFooter = ({ day, byHand }) => (
    <>
      {byHand && <StatusChip title={t("desk.byHand")} />}
      {findings
        .filter((finding) => finding.day === day)
        .map((finding, index) => (
          <Finding key={index} finding={finding} showDay={false} />
        ))}
    </>
  );

  return (
    <>
      <Card flat>
        <View style={styles.header}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          {pencil(t("desk.editProgram"), ProgramSheet)}
        </View>
        {intro ? <AppText tone="slate">{intro}</AppText> : null}
      </Card>
      {editable && planned && route.length > 1 && (
        <MenuRow
          icon={ArrowLeftRight}
          title={t("desk.moveNight")}
          detail={route.map((stay) => describeStay(t, stay)).join(" · ")}
          onPress={() => openSheet(NightSheet)}
        />
      )}
      <DayPlan days={days} renderAction={renderAction} renderFooter={renderFooter} />
      <View>
        {SMALL_PRINT.filter((key) => proposal[key].length > 0).map((key) => (
          <FoldPanel key={key} title={t(`common.smallPrint.${key}`)}>
            {proposal[key].map((text) => (
              <AppText key={text}>{text}</AppText>
            ))}
          </FoldPanel>
        ))}
      </View>
    </>
  );
};

export default DaysPane;

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
