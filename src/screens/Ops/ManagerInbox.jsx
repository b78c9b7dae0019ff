import { useState } from "react";
import { useTranslation } from "react-i18next";
import ThreadRow from "@components/chat/ThreadRow";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import PagedList from "@components/PagedList";
import SegmentBar from "@components/SegmentBar";
import { useThreadList, useUnreadThreads } from "@hooks/useThreads";
import ROUTES from "@navigation/routeNames";

const ManagerInbox = ({ navigation }) => {
  const { t } = useTranslation();
  const [shown, setShown] = useState("all");
  const query = useThreadList({ unread: shown === "unread" });
  const options = [
    { value: "all", label: t("chat.inbox.all.label") },
    { value: "unread", label: t("chat.inbox.unread.label"), count: useUnreadThreads().length },
  ];
  const open = ({ id }) => navigation.navigate(ROUTES.ThreadView, { threadId: id });

  return (
    <PageFrame
      title={t("common.tab.ManagerInbox")}
      pinned={<SegmentBar options={options} value={shown} onChange={setShown} />}
      scroll={false}
    >
      <PagedList
        query={query}
        gap={0}
        empty={
          <EmptyNote title={t(`chat.inbox.${shown}.empty`)} text={t(`chat.inbox.${shown}.text`)} />
        }
        renderItem={({ item }) => <ThreadRow thread={item} onPress={() => open(item)} />}
      />
    </PageFrame>
  );
};

export default ManagerInbox;
