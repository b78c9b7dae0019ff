import { useTranslation } from "react-i18next";
import Paperclip from "lucide-react-native/icons/paperclip";
import { announceFailure } from "@utils/announce";
import OpenerField from "./OpenerField";

/** `pick` opens the device's picker and resolves to a file with a `name`, or to null. */
const FileField = ({ value, onChange, pick, placeholder, ...rest }) => {
  const { t } = useTranslation();
  const choose = () => pick().then((file) => file && onChange(file), announceFailure);

  return (
    <OpenerField
      icon={Paperclip}
      text={value?.name}
      placeholder={placeholder ?? t("common.chooseFile")}
      onPress={choose}
      {...rest}
    />
  );
};

export default FileField;
