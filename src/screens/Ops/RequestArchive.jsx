import { useState } from "react";
import { useTranslation } from "react-i18next";
import RequestCard from "@components/cards/RequestCard";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import PagedList from "@components/PagedList";
import SearchBar from "@components/SearchBar";
import SegmentBar from "@components/SegmentBar";
import { useRequestList } from "@hooks/useRequests";
import useSettled from "@hooks/useSettled";
import ROUTES from "@navigation/routeNames";

const STAGES = ["ready", "accepted", "cancelled"];

const RequestArchive = ({ navigation }) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [stage, setStage] = useState(undefined);
  const search = useSettled(typed).trim() || undefined;
  const query = useRequestList({ stage, search });

  const segments = [
    { value: undefined, label: t("desk.anyStage") },
    ...STAGES.map((value) => ({ value, label: t(`requests.chip.${value}`) })),
  ];

  return (
    <PageFrame
      title={t("desk.archive")}
      scroll={false}
      pinned={
        <>
          <SearchBar value={typed} onChange={setTyped} placeholder={t("desk.searchHint")} />
          <SegmentBar options={segments} value={stage} onChange={setStage} />
        </>
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <RequestCard
            item={item}
            showPartner
            onPress={() => navigation.navigate(ROUTES.ProposalEditor, { rfqId: item.id })}
          />
        )}
        empty={
          <EmptyNote
            title={t("desk.archiveEmpty")}
            text={t(search ? "common.noMatches" : "desk.archiveHint")}
          />
        }
      />
    </PageFrame>
  );
};

export default RequestArchive;
