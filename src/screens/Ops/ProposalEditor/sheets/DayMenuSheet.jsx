import { useTranslation } from "react-i18next";
import BedDouble from "lucide-react-native/icons/bed-double";
import Coffee from "lucide-react-native/icons/coffee";
import Landmark from "lucide-react-native/icons/landmark";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Pencil from "lucide-react-native/icons/pencil";
import Utensils from "lucide-react-native/icons/utensils";
import MenuRow from "@components/MenuRow";
import Sheet from "@components/Sheet";
import SwapSheet from "./SwapSheet";
import { DayTextSheet } from "./TextSheets";

const ICONS = { visit: Landmark, meal: Utensils, event: PartyPopper, free: Coffee };

/** Everything in one day that can be swapped or rewritten. */
const DayMenuSheet = ({ sheet, openSheet, day }) => {
  const { t } = useTranslation();
  const swap = (title, activity) => () => openSheet(SwapSheet, { title, day: day.day, activity });

  return (
    <Sheet {...sheet} title={t("desk.changeDay", { day: day.day })} gap={8}>
      {day.activities.map((activity) => (
        <MenuRow
          key={activity.slot}
          icon={ICONS[activity.kind]}
          title={activity.name}
          detail={t("desk.swapAt", { time: activity.time })}
          onPress={swap(t("desk.swapActivity", { name: activity.name }), activity)}
        />
      ))}
      {day.hotel ? (
        <MenuRow
          icon={BedDouble}
          title={day.hotel}
          detail={t("desk.swapHotel")}
          onPress={swap(t("desk.swapHotel"))}
        />
      ) : null}
      <MenuRow
        icon={Pencil}
        title={t("desk.editText")}
        onPress={() => openSheet(DayTextSheet, { day })}
      />
    </Sheet>
  );
};

export default DayMenuSheet;
