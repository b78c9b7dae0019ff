import PageFrame from "@components/frames/PageFrame";

const PackageView = ({ route }) => <PageFrame title={route.name} />;

export default PackageView;
