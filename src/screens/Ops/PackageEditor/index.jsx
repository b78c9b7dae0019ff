import { useTranslation } from "react-i18next";
import PendingFrame from "@components/frames/PendingFrame";
import { usePackage } from "@hooks/usePackages";
import PackageForm from "./PackageForm";

const PackageEditor = ({ route }) => {
  const { t } = useTranslation();
  const packageId = route.params?.packageId;
  const query = usePackage(packageId);

  if (!packageId || query.data) return <PackageForm stored={query.data} />;

  return <PendingFrame title={t("packages.edit")} query={query} />;
};

export default PackageEditor;
