import { useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import TravellerRow from "@components/cards/TravellerRow";
import ConfirmButton from "@components/ConfirmButton";
import FormFrame from "@components/frames/FormFrame";
import Notice from "@components/Notice";
import SubmitBar from "@components/SubmitBar";
import { travellerFields } from "@core/schemas/traveller";
import { useEditTraveller, useRemoveTraveller } from "@hooks/useManifest";
import useSchemaForm from "@hooks/useSchemaForm";
import ROUTES from "@navigation/routeNames";
import HiddenPassport from "./HiddenPassport";
import TravellerFields from "./TravellerFields";

const EditTraveller = ({ booking, traveller }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editing = useEditTraveller(booking.id);
  const removal = useRemoveTraveller(booking.id);
  const [opened] = useState(traveller);
  const [hidden, setHidden] = useState(Boolean(traveller.passportNo));
  const [warned, setWarned] = useState(false);
  const { id, fullName, nationality, dob, roomType } = opened;
  const form = useSchemaForm(travellerFields, {
    fullName,
    nationality,
    dob,
    roomType,
    passportNo: "",
  });
  const { dirtyFields } = form.formState;

  const reveal = (passportNo) => {
    form.reset(
      { ...form.formState.defaultValues, passportNo: passportNo ?? "" },
      { keepDirtyValues: true },
    );
    setHidden(false);
  };

  // Only what was changed here is sent, so a hidden number and a colleague's edits are kept.
  const sendChanges = (values, after) => {
    const changes = Object.entries(values).filter(([name]) => dirtyFields[name]);
    const { version } = warned ? traveller : opened;
    editing.run({ ...Object.fromEntries(changes), id, version }, after);
  };

  const save = form.submit(
    { run: sendChanges },
    {
      onSuccess: () => navigation.goBack(),
      onError: ({ code }) => code === "stale_version" && setWarned(true),
    },
  );

  return (
    <FormFrame
      title={t("bookings.traveller.title")}
      subtitle={booking.title}
      form={form}
      footer={<SubmitBar title={t("common.save")} busy={editing.busy} onPress={save} />}
    >
      {warned && (
        <>
          <Notice kind="warn" text={t("bookings.traveller.changedMeanwhile")} />
          <TravellerRow traveller={traveller} />
        </>
      )}
      <TravellerFields
        form={form}
        passport={hidden && <HiddenPassport traveller={traveller} onReveal={reveal} />}
      />
      <ConfirmButton
        button={{ kind: "danger", title: t("bookings.traveller.remove") }}
        title={t("bookings.removeNamed", { name: fullName })}
        text={t("bookings.traveller.removeText")}
        confirmTitle={t("bookings.remove")}
        danger
        action={removal}
        input={id}
        onDone={() =>
          navigation.popTo(ROUTES.BookingView, { bookingId: booking.id, pane: "manifest" })
        }
      />
    </FormFrame>
  );
};

export default EditTraveller;
