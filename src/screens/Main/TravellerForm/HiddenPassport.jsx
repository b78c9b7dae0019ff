import { useTranslation } from "react-i18next";
import Eye from "lucide-react-native/icons/eye";
import OpenerField from "@components/OpenerField";
import { useRevealPassport } from "@hooks/useManifest";

const HiddenPassport = ({ traveller, onReveal }) => {
  const { t } = useTranslation();
  const reveal = useRevealPassport(traveller.bookingId);

  return (
    <OpenerField
      icon={Eye}
      label={t("bookings.traveller.passportNo")}
      text={traveller.passportNo}
      hint={t("bookings.traveller.revealHint")}
      onPress={() =>
        reveal.run(traveller.id, { onSuccess: ({ passportNo }) => onReveal(passportNo) })
      }
    />
  );
};

export default HiddenPassport;
