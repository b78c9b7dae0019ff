import { useTranslation } from "react-i18next";
import Sparkles from "lucide-react-native/icons/sparkles";
import Conversation from "@components/chat/Conversation";
import EmptyNote from "@components/EmptyNote";
import PageFrame from "@components/frames/PageFrame";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import useOnline from "@hooks/useOnline";
import useViewer from "@hooks/useViewer";

const STARTERS = ["requests", "deposits", "packages", "tier"];

const Starters = ({ onAsk }) => {
  const { t } = useTranslation();
  const online = useOnline();

  return (
    <>
      <EmptyNote icon={Sparkles} title={t("chat.askTitle")} text={t("chat.askText")} />
      <Section title={t("chat.tryAsking")} gap={8}>
        {STARTERS.map((name) => {
          const question = t(`chat.starter.${name}`);
          const ask = online ? () => onAsk(question) : undefined;
          return <MenuRow key={name} title={question} onPress={ask} />;
        })}
      </Section>
    </>
  );
};

const AskAi = () => {
  const { t } = useTranslation();
  const { askThreadId, manager } = useViewer();

  return (
    <PageFrame
      title={t("common.tab.AskAi")}
      subtitle={t("chat.askSubtitle", { name: manager.name })}
      scroll={false}
    >
      <Conversation
        assisted
        threadId={askThreadId}
        renderEmpty={(send) => <Starters onAsk={send} />}
      />
    </PageFrame>
  );
};

export default AskAi;
