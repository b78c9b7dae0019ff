import { useState } from "react";
import { useTranslation } from "react-i18next";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { formatDay } from "@core/days";
import MonthGrid from "./MonthGrid";
import OpenerField from "./OpenerField";
import Sheet from "./Sheet";

/** One YYYY-MM-DD day, chosen on a calendar. */
const DayField = ({ label, value, onChange, minDay, isDayDisabled, ...rest }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  const pick = (day) => {
    setOpen(false);
    onChange(day);
  };

  return (
    <>
      <OpenerField
        label={label}
        icon={CalendarDays}
        text={value && formatDay(value, "ddd D MMM YYYY")}
        placeholder={t("common.chooseDate")}
        onPress={() => setOpen(true)}
        {...rest}
      />
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <MonthGrid from={value} {...{ minDay, isDayDisabled }} onPick={pick} />
      </Sheet>
    </>
  );
};

export default DayField;
