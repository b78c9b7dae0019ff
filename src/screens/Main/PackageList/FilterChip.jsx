import { useState } from "react";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Chip from "@components/Chip";
import OptionSheet from "@components/OptionSheet";

/** Shows its `title` until one of the `options` is chosen. `anyLabel` names the way back. */
const FilterChip = ({ title, anyLabel, options, value, onChange }) => {
  const [open, setOpen] = useState(false);
  const chosen = value && (options.find((option) => option.value === value)?.label ?? value);

  return (
    <>
      <Chip
        title={chosen || title}
        label={`${title}: ${chosen || anyLabel}`}
        endIcon={ChevronDown}
        selected={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        visible={open}
        title={title}
        options={[{ value: undefined, label: anyLabel }, ...options]}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
};

export default FilterChip;
