import { useTranslation } from "react-i18next";
import Archive from "lucide-react-native/icons/archive";
import Building2 from "lucide-react-native/icons/building-2";
import Handshake from "lucide-react-native/icons/handshake";
import MailPlus from "lucide-react-native/icons/mail-plus";
import MapIcon from "lucide-react-native/icons/map";
import Table2 from "lucide-react-native/icons/table-2";
import Users from "lucide-react-native/icons/users";
import CountDot from "@components/CountDot";
import PageFrame from "@components/frames/PageFrame";
import MenuRow from "@components/MenuRow";
import Section from "@components/Section";
import { useAccessRequests } from "@hooks/useSetup";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";
import FirstSteps from "./FirstSteps";

const GROUPS = {
  selling: [
    [ROUTES.PackageDesk, MapIcon],
    [ROUTES.RateTables, Table2],
    [ROUTES.RequestArchive, Archive],
  ],
  partners: [
    [ROUTES.PartnerList, Handshake],
    [ROUTES.AccessRequests, MailPlus],
  ],
  company: [
    [ROUTES.CompanyForm, Building2],
    [ROUTES.StaffList, Users],
  ],
};

const SetupMenu = ({ navigation }) => {
  const { t } = useTranslation();
  const { operator } = useViewer();
  const waiting = useAccessRequests("new").items.length;

  return (
    <PageFrame title={t("common.tab.SetupMenu")} subtitle={operator.name}>
      <FirstSteps />
      {Object.entries(GROUPS).map(([group, rows]) => (
        <Section key={group} title={t(`setup.group.${group}`)} gap={8}>
          {rows.map(([route, icon]) => (
            <MenuRow
              key={route}
              icon={icon}
              title={t(`setup.menu.${route}.title`)}
              detail={t(`setup.menu.${route}.detail`)}
              trailing={route === ROUTES.AccessRequests && <CountDot count={waiting} />}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </Section>
      ))}
    </PageFrame>
  );
};

export default SetupMenu;
