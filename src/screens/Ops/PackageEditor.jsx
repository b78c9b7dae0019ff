import PageFrame from "@components/frames/PageFrame";

const PackageEditor = ({ route }) => <PageFrame title={route.name} />;

export default PackageEditor;
