import { useState } from "react";
import { useTranslation } from "react-i18next";
import MapIcon from "lucide-react-native/icons/map";
import PackageTile from "@components/cards/PackageTile";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import PagedList from "@components/PagedList";
import PillButton from "@components/PillButton";
import SearchBar from "@components/SearchBar";
import { usePackageList } from "@hooks/usePackages";
import useSettled from "@hooks/useSettled";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";
import Filters, { LENGTHS } from "./Filters";

const PackageList = ({ navigation }) => {
  const { t } = useTranslation();
  const { tier, discountPct } = useViewer().partner;
  const [typed, setTyped] = useState("");
  const [chosen, setChosen] = useState({});
  const search = useSettled(typed).trim() || undefined;
  const { length, ...filters } = chosen;
  const query = usePackageList({ ...filters, ...LENGTHS[length], search });
  const isNarrowed = Boolean(search || length || filters.city || filters.kind);

  // Once the results of a new search arrive, the list starts again from the top.
  const wanted = JSON.stringify([chosen, search]);
  const [shown, setShown] = useState(wanted);
  if (shown !== wanted && !query.isPlaceholderData) setShown(wanted);

  const clear = () => {
    setTyped("");
    setChosen({});
  };

  const empty = (
    <EmptyNote
      icon={MapIcon}
      title={isNarrowed ? t("packages.noMatch") : t("packages.none")}
      text={t("packages.noneText")}
    >
      {isNarrowed && <PillButton kind="second" title={t("packages.clear")} onPress={clear} />}
      <PillButton
        title={t("packages.requestCustom")}
        onPress={() => navigation.navigate(ROUTES.RequestForm)}
      />
    </EmptyNote>
  );

  return (
    <PageFrame
      title={t("packages.title")}
      subtitle={
        discountPct > 0 &&
        t("packages.tierPrices", { tier: t(`common.tier.${tier}`), pct: discountPct })
      }
      scroll={false}
      pinned={
        <>
          <SearchBar value={typed} onChange={setTyped} placeholder={t("packages.search")} />
          <Filters chosen={chosen} onChange={setChosen} />
        </>
      }
    >
      <PagedList
        key={shown}
        query={query}
        numColumns={2}
        empty={empty}
        renderItem={({ item }) => (
          <PackageTile
            item={item}
            onPress={() => navigation.navigate(ROUTES.PackageView, { packageId: item.id })}
          />
        )}
      />
    </PageFrame>
  );
};

export default PackageList;
