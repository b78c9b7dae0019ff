import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Card from "@components/Card";
import DayPlan from "@components/cards/DayPlan";
import PackagePrice from "@components/cards/PackagePrice";
import PackageRow from "@components/cards/PackageRow";
import CountField from "@components/CountField";
import DayField from "@components/DayField";
import FieldShell from "@components/FieldShell";
import FoldPanel from "@components/FoldPanel";
import FormField from "@components/FormField";
import FormFrame from "@components/frames/FormFrame";
import Notice from "@components/Notice";
import SubmitBar from "@components/SubmitBar";
import { addDays, formatDay, tourEnd } from "@core/days";
import { MAX_PAX, MIN_PAX } from "@core/limits";
import { formatAmount } from "@core/money";
import { closedPeriodOn, dateDays, offerProblems } from "@core/packages";
import useToday from "@hooks/useToday";
import { translateMessage } from "@locales/setup";
import { quoteFor } from "@utils/packageQuote";
import ConfirmBooking from "./ConfirmBooking";
import useBookingSteps from "./useBookingSteps";

const BookingForm = ({ offered, firstPax }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { form, openReview, sheet } = useBookingSteps(offered, firstPax);
  const [pax, startDate] = useWatch({ control: form.control, name: ["pax", "startDate"] });
  const [firstNet] = useState(offered.netPerPax);
  const quote = quoteFor(offered, pax);
  const endDate = startDate && formatDay(tourEnd(startDate, offered.days), "ddd D MMM YYYY");
  const change = { from: formatAmount(firstNet), to: formatAmount(offered.netPerPax) };

  return (
    <FormFrame
      title={t("packages.bookTitle")}
      form={form}
      footer={
        <SubmitBar title={t("packages.review")} disabled={!offered.active} onPress={openReview} />
      }
    >
      <FieldShell error={translateMessage(offerProblems(offered).packageId)}>
        <PackageRow
          item={offered}
          detail={[t("common.days", { count: offered.days }), ...offered.cities].join(" · ")}
        />
      </FieldShell>
      <FormField
        form={form}
        name="pax"
        as={CountField}
        label={t("packages.travellers")}
        min={MIN_PAX}
        max={MAX_PAX}
      />
      <FormField
        form={form}
        name="startDate"
        as={DayField}
        label={t("common.startDate")}
        hint={endDate && t("packages.ends", { date: endDate })}
        minDay={addDays(today, 1)}
        isDayDisabled={(day) => closedPeriodOn(offered.closedDates, day)}
      />
      <FormField
        form={form}
        name="leadName"
        kind="name"
        label={t("packages.leadName")}
        hint={t("packages.leadNameHint")}
      />
      {change.from !== change.to && <Notice kind="warn" text={t("packages.priceMoved", change)} />}
      {quote && (
        <Card flat>
          <PackagePrice quote={quote} />
        </Card>
      )}
      {startDate ? (
        <FoldPanel title={t("packages.dayByDay")} startOpen>
          <DayPlan days={dateDays(offered.dayPlan, startDate)} />
        </FoldPanel>
      ) : null}
      {sheet.review && <ConfirmBooking offered={offered} {...sheet} />}
    </FormFrame>
  );
};

export default BookingForm;
