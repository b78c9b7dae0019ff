import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import PageColumn from "@components/frames/PageColumn";
import MenuRow from "@components/MenuRow";
import ROUTES from "@navigation/routeNames";

const ChatPane = ({ booking: { threadId } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PageColumn>
      <MenuRow
        title={t("bookings.pane.chat")}
        onPress={() => navigation.navigate(ROUTES.ThreadView, { threadId })}
      />
    </PageColumn>
  );
};

export default ChatPane;
