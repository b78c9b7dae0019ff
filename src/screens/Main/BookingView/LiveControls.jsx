import { useTranslation } from "react-i18next";
import Radio from "lucide-react-native/icons/radio";
import ConfirmButton from "@components/ConfirmButton";
import FormField from "@components/FormField";
import { isBookingOpen, nextLiveStatus } from "@core/bookingStatuses";
import { liveSchema } from "@core/schemas/bookingActions";
import { useSetLiveStatus } from "@hooks/useBookings";
import useSchemaForm from "@hooks/useSchemaForm";
import useToday from "@hooks/useToday";
import FormButton from "./FormButton";

/** What ops can do to a running tour. */
const LiveControls = ({ booking }) => {
  const { t } = useTranslation();
  const today = useToday();
  const update = useSetLiveStatus(booking.id);
  const startValues = { liveNote: booking.liveNote ?? "" };
  const form = useSchemaForm(liveSchema, startValues);
  const next = nextLiveStatus(booking);

  if (!isBookingOpen(booking.status)) return null;

  return (
    <>
      <FormButton
        button={{ title: t("bookings.live.post"), icon: Radio }}
        confirmTitle={t("bookings.live.confirm")}
        done={t("bookings.live.posted")}
        form={form}
        startValues={startValues}
        action={update}
      >
        <FormField
          form={form}
          name="liveNote"
          lines={4}
          label={t("bookings.live.note")}
          hint={t("bookings.live.noteHint")}
        />
      </FormButton>
      {next && (
        <ConfirmButton
          button={{
            kind: "second",
            title: t(`bookings.live.set.${next.status}`),
            disabled: today < next.from,
          }}
          title={t(`bookings.live.set.${next.status}`)}
          text={t("bookings.live.setText")}
          confirmTitle={t("bookings.live.setConfirm")}
          action={update}
          input={{ status: next.status }}
        />
      )}
    </>
  );
};

export default LiveControls;
