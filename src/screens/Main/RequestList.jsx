import { useState } from "react";
import { useTranslation } from "react-i18next";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import RequestCard from "@components/cards/RequestCard";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import PagedList from "@components/PagedList";
import PillButton from "@components/PillButton";
import SearchBar from "@components/SearchBar";
import SegmentBar from "@components/SegmentBar";
import { useRequestList } from "@hooks/useRequests";
import useSettled from "@hooks/useSettled";
import ROUTES from "@navigation/routeNames";

const FILTERS = {
  all: {},
  open: { inProgress: true },
  ready: { stage: "ready" },
  closed: { inProgress: false },
};

const RequestList = ({ navigation }) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState("all");
  const [typed, setTyped] = useState("");
  const search = useSettled(typed.trim()) || undefined;
  const query = useRequestList({ ...FILTERS[filter], search });

  const startRequest = () => navigation.navigate(ROUTES.RequestForm);
  const showAll = () => {
    setFilter("all");
    setTyped("");
  };

  const empty =
    search || filter !== "all" ? (
      <EmptyNote icon={SearchX} title={t("requests.noMatch")} text={t("requests.noMatchText")}>
        <PillButton kind="second" title={t("requests.showAll")} onPress={showAll} />
      </EmptyNote>
    ) : (
      <EmptyNote icon={ClipboardList} title={t("requests.none")} text={t("requests.noneText")}>
        <PillButton title={t("requests.pasteEmail")} onPress={startRequest} />
        <PillButton
          kind="second"
          title={t("common.browsePackages")}
          onPress={() => navigation.navigate(ROUTES.PackageList)}
        />
      </EmptyNote>
    );

  return (
    <PageFrame
      title={t("common.tab.RequestList")}
      scroll={false}
      action={<PillButton compact icon={Plus} title={t("requests.new")} onPress={startRequest} />}
      pinned={
        <>
          <SearchBar value={typed} onChange={setTyped} placeholder={t("requests.search")} />
          <SegmentBar
            value={filter}
            onChange={setFilter}
            options={Object.keys(FILTERS).map((value) => ({
              value,
              label: t(`requests.filter.${value}`),
            }))}
          />
        </>
      }
    >
      <PagedList
        query={query}
        empty={empty}
        renderItem={({ item }) => (
          <RequestCard
            item={item}
            onPress={() => navigation.navigate(ROUTES.RequestView, { rfqId: item.id })}
          />
        )}
      />
    </PageFrame>
  );
};

export default RequestList;
