import { useState } from "react";
import { useTranslation } from "react-i18next";
import MapIcon from "lucide-react-native/icons/map";
import Plus from "lucide-react-native/icons/plus";
import PackageRow from "@components/cards/PackageRow";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import PagedList from "@components/PagedList";
import RoundButton from "@components/RoundButton";
import SearchBar from "@components/SearchBar";
import SegmentBar from "@components/SegmentBar";
import { formatAmount } from "@core/money";
import { usePackageList } from "@hooks/usePackages";
import useSettled from "@hooks/useSettled";
import ROUTES from "@navigation/routeNames";

const SHELVES = ["onSale", "retired"];

const PackageDesk = ({ navigation }) => {
  const { t } = useTranslation();
  const [shelf, setShelf] = useState("onSale");
  const [typed, setTyped] = useState("");
  const search = useSettled(typed).trim();
  const query = usePackageList({ retired: shelf === "retired", search });
  const edit = (packageId) => navigation.navigate(ROUTES.PackageEditor, { packageId });

  const describe = ({ days, hotelTier, pricePerPax }) =>
    [
      t("common.days", { count: days }),
      t("common.stars", { count: hotelTier }),
      t("packages.listPrice", { price: formatAmount(pricePerPax) }),
    ].join(" · ");

  return (
    <PageFrame
      title={t("packages.title")}
      action={
        <RoundButton icon={Plus} fill="sky" label={t("packages.new")} onPress={() => edit()} />
      }
      scroll={false}
      pinned={
        <>
          <SegmentBar
            options={SHELVES.map((value) => ({ value, label: t(`packages.shelf.${value}`) }))}
            value={shelf}
            onChange={setShelf}
          />
          <SearchBar value={typed} onChange={setTyped} placeholder={t("packages.search")} />
        </>
      }
    >
      <PagedList
        query={query}
        gap={8}
        empty={
          <EmptyNote
            icon={MapIcon}
            title={search ? t("packages.noMatch") : t(`packages.emptyShelf.${shelf}`)}
            text={t(`packages.emptyShelfText.${shelf}`)}
          />
        }
        renderItem={({ item }) => (
          <PackageRow item={item} detail={describe(item)} onPress={() => edit(item.id)} />
        )}
      />
    </PageFrame>
  );
};

export default PackageDesk;
