import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AskManagerLink from "@components/cards/AskManagerLink";
import FormFrame from "@components/frames/FormFrame";
import Notice from "@components/Notice";
import SubmitBar from "@components/SubmitBar";
import { travellerFields } from "@core/schemas/traveller";
import { useAddTraveller, useManifest } from "@hooks/useManifest";
import useSchemaForm from "@hooks/useSchemaForm";
import TravellerFields from "./TravellerFields";

const BLANK = { fullName: "", passportNo: "", dob: null, roomType: "twin" };

const NewTraveller = ({ booking }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const adding = useAddTraveller(booking.id);
  // Most groups come from one country.
  const nationality = useManifest(booking.id).data?.at(-1)?.nationality ?? "";
  const form = useSchemaForm(travellerFields, { ...BLANK, nationality });
  const save = form.submit(adding, { onSuccess: () => navigation.goBack() });
  const isFull = adding.error?.code === "manifest_full" && booking.travellerCount >= booking.pax;

  return (
    <FormFrame
      title={t("bookings.manifest.add")}
      subtitle={booking.title}
      form={form}
      footer={<SubmitBar title={t("bookings.traveller.add")} busy={adding.busy} onPress={save} />}
    >
      {isFull && (
        <Notice kind="warn" title={t("bookings.manifest.full")} text={adding.error.message}>
          <AskManagerLink threadId={booking.threadId} />
        </Notice>
      )}
      <TravellerFields form={form} />
    </FormFrame>
  );
};

export default NewTraveller;
