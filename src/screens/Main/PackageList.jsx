import PageFrame from "@components/frames/PageFrame";

const PackageList = ({ route }) => <PageFrame title={route.name} />;

export default PackageList;
