import { useState } from "react";
import { useTranslation } from "react-i18next";
import Check from "lucide-react-native/icons/check";
import { foldText } from "@core/text";
import AppText from "./AppText";
import Glyph from "./Glyph";
import MenuRow from "./MenuRow";
import SearchBar from "./SearchBar";
import Sheet from "./Sheet";

const SEARCH_ABOVE = 8;
const MOST_SHOWN = 60;

const matches = ({ label, detail = "", keywords = [] }, search) =>
  foldText([label, detail, ...keywords].join(" ")).includes(search);

/** Picks one of many `options` of `{ value, label, detail, keywords }`, with a search when long. */
const OptionSheet = ({ visible, title, options, value, onChoose, onClose }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const found = visible ? options.filter((it) => matches(it, foldText(search).trim())) : options;
  const searchable = options.length > SEARCH_ABOVE;

  const choose = (choice) => {
    onClose();
    onChoose(choice);
  };

  return (
    <Sheet
      visible={visible}
      title={title}
      tall={searchable}
      onClose={onClose}
      onHidden={() => setSearch("")}
      pinned={searchable && <SearchBar value={search} onChange={setSearch} />}
      gap={8}
    >
      {found.slice(0, MOST_SHOWN).map((option) => (
        <MenuRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          detail={option.detail}
          chevron={false}
          trailing={option.value === value && <Glyph icon={Check} />}
          onPress={() => choose(option.value)}
        />
      ))}
      {found.length === 0 && <AppText tone="slate">{t("common.noMatches")}</AppText>}
      {found.length > MOST_SHOWN && <AppText tone="slate">{t("common.searchForMore")}</AppText>}
    </Sheet>
  );
};

export default OptionSheet;
