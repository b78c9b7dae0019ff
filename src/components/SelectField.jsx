import { useState } from "react";
import { useTranslation } from "react-i18next";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import OpenerField from "./OpenerField";
import OptionSheet from "./OptionSheet";

/** One of many options, chosen in a sheet. */
const SelectField = ({ label, value, onChange, options, placeholder, ...rest }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <OpenerField
        label={label}
        icon={ChevronDown}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t("common.choose")}
        onPress={() => setOpen(true)}
        {...rest}
      />
      <OptionSheet
        visible={open}
        title={label}
        options={options}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

export default SelectField;
