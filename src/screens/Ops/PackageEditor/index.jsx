import { useTranslation } from "react-i18next";
import PageFrame from "@components/frames/PageFrame";
import QueryView from "@components/QueryView";
import { usePackage } from "@hooks/usePackages";
import PackageForm from "./PackageForm";

const PackageEditor = ({ route }) => {
  const { t } = useTranslation();
  const packageId = route.params?.packageId;
  const query = usePackage(packageId);

  if (!packageId || query.data) return <PackageForm stored={query.data} />;

  return (
    <PageFrame title={t("packages.edit")}>
      <QueryView query={query} />
    </PageFrame>
  );
};

export default PackageEditor;
