import PageFrame from "@components/frames/PageFrame";

const ManifestImport = ({ route }) => <PageFrame title={route.name} />;

export default ManifestImport;
