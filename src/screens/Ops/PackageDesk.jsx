import PageFrame from "@components/frames/PageFrame";

const PackageDesk = ({ route }) => <PageFrame title={route.name} />;

export default PackageDesk;
