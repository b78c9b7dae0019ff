import { addDays } from "@core/days";
import useFormField from "@hooks/useFormField";
import useToday from "@hooks/useToday";
import { translateMessage } from "@locales/setup";
import DateRangeField from "../DateRangeField";

/** Binds one calendar to the form's `startDate` and `endDate`. */
const TourDatesField = ({ form, days }) => {
  const today = useToday();
  const start = useFormField(form, "startDate");
  const end = useFormField(form, "endDate");

  const change = ({ startDate, endDate }) => {
    start.field.onChange(startDate);
    end.field.onChange(endDate);
  };

  return (
    <DateRangeField
      value={{ startDate: start.field.value, endDate: end.field.value }}
      days={days}
      onChange={change}
      minDay={addDays(today, 1)}
      error={translateMessage((start.fieldState.error ?? end.fieldState.error)?.message)}
    />
  );
};

export default TourDatesField;
