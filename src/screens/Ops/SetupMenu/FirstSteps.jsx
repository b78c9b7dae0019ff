import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import AppText from "@components/AppText";
import Card from "@components/Card";
import MenuRow from "@components/MenuRow";
import usePlaces from "@hooks/usePlaces";
import { useHasPackages, usePartners } from "@hooks/useSetup";
import useViewer from "@hooks/useViewer";
import ROUTES from "@navigation/routeNames";

/** What a new operator does before partners can book. It goes once all of it is done. */
const FirstSteps = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { operator } = useViewer();
  const places = usePlaces();
  const packages = useHasPackages();
  const partners = usePartners();

  const steps = [
    { name: "company", route: ROUTES.CompanyForm, done: operator.name !== "" },
    { name: "rates", route: ROUTES.RateTables, done: places.places.length > 0 },
    { name: "packages", route: ROUTES.PackageDesk, done: packages.data },
    { name: "partners", route: ROUTES.PartnerForm, done: partners.items.length > 0 },
  ];
  const doneCount = steps.filter((step) => step.done).length;
  const known = [places, packages, partners].every((query) => query.data !== undefined);
  if (!known || doneCount === steps.length) return null;

  return (
    <Card>
      <AppText role="heading" variant="section">
        {t("setup.steps.title")}
      </AppText>
      <AppText tone="slate">
        {t("setup.steps.progress", { done: doneCount, total: steps.length })}
      </AppText>
      {steps.map(({ name, route, done }) => (
        <MenuRow
          key={name}
          icon={done ? CircleCheck : Circle}
          tone={done ? "good" : "ink"}
          title={t(`setup.steps.name.${name}`)}
          detail={done ? t("common.done") : t(`setup.steps.why.${name}`)}
          onPress={done ? undefined : () => navigate(route)}
        />
      ))}
    </Card>
  );
};

export default FirstSteps;
