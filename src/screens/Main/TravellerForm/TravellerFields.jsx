import { useTranslation } from "react-i18next";
import ChoiceField from "@components/ChoiceField";
import FormField from "@components/FormField";
import SelectField from "@components/SelectField";
import TextField from "@components/TextField";
import { COUNTRY_OPTIONS, roomOptions } from "@utils/travellerText";

/** Puts the dashes in as digits are typed, since a number pad has none. */
const withDashes = (typed) =>
  /^(\d{0,4})(\d{0,2})(\d{0,2})/.exec(typed.replace(/\D/g, "")).slice(1).filter(Boolean).join("-");

const BirthField = ({ onChange, ...field }) => (
  <TextField
    inputMode="numeric"
    onChange={(typed) => onChange(withDashes(typed) || null)}
    {...field}
  />
);

/** `passport` takes the place of the passport field while its number is hidden. */
const TravellerFields = ({ form, passport }) => {
  const { t } = useTranslation();

  return (
    <>
      <FormField
        form={form}
        name="fullName"
        kind="name"
        autoComplete="off"
        label={t("bookings.traveller.fullName")}
        hint={t("bookings.traveller.fullNameHint")}
      />
      <FormField
        form={form}
        name="nationality"
        as={SelectField}
        label={t("bookings.traveller.nationality")}
        options={COUNTRY_OPTIONS}
      />
      {passport || (
        <FormField
          form={form}
          name="passportNo"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          label={t("bookings.traveller.passportNo")}
          hint={t("bookings.traveller.canFollow")}
        />
      )}
      <FormField
        form={form}
        name="dob"
        as={BirthField}
        label={t("bookings.traveller.dob")}
        placeholder={t("bookings.traveller.dobPattern")}
        hint={t("bookings.traveller.canFollow")}
      />
      <FormField
        form={form}
        name="roomType"
        as={ChoiceField}
        label={t("bookings.traveller.roomType")}
        options={roomOptions()}
      />
    </>
  );
};

export default TravellerFields;
