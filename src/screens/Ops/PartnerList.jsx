import { useState } from "react";
import { useTranslation } from "react-i18next";
import Handshake from "lucide-react-native/icons/handshake";
import Plus from "lucide-react-native/icons/plus";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import MenuRow from "@components/MenuRow";
import PagedList from "@components/PagedList";
import PillButton from "@components/PillButton";
import RoundButton from "@components/RoundButton";
import SearchBar from "@components/SearchBar";
import TierBadge from "@components/TierBadge";
import useSettled from "@hooks/useSettled";
import { usePartners } from "@hooks/useSetup";
import ROUTES from "@navigation/routeNames";

const PartnerList = ({ navigation }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const search = useSettled(typed.trim());
  const open = (partnerId) => navigation.navigate(ROUTES.PartnerForm, { partnerId });
  const addTitle = t("setup.partner.add");

  const empty = search ? (
    <EmptyNote icon={Handshake} title={t("setup.partner.notFound")} text={t("common.noMatches")} />
  ) : (
    <EmptyNote icon={Handshake} title={t("setup.partner.none")} text={t("setup.partner.noneText")}>
      <PillButton title={addTitle} onPress={() => open()} />
    </EmptyNote>
  );

  return (
    <PageFrame
      title={t("setup.menu.PartnerList.title")}
      scroll={false}
      action={
        <RoundButton icon={Plus} size={40} fill="sky" label={addTitle} onPress={() => open()} />
      }
      pinned={
        <SearchBar value={typed} onChange={setTyped} placeholder={t("setup.partner.search")} />
      }
    >
      <PagedList
        query={usePartners(search)}
        gap={8}
        empty={empty}
        renderItem={({ item }) => (
          <MenuRow
            title={item.companyName}
            detail={item.country}
            trailing={<TierBadge tier={item.tier} />}
            onPress={() => open(item.id)}
          />
        )}
      />
    </PageFrame>
  );
};

export default PartnerList;
