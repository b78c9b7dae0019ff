import { useTranslation } from "react-i18next";
import TextField from "@components/TextField";

/** A list of sentences, typed one to a line. */
const LinesField = ({ value, onChange, ...rest }) => {
  const { t } = useTranslation();

  return (
    <TextField
      lines={8}
      hint={t("packages.linesHint")}
      value={value.join("\n")}
      onChange={(text) => onChange(text.split("\n"))}
      {...rest}
    />
  );
};

export default LinesField;
