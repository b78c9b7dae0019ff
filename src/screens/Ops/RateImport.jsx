import PageFrame from "@components/frames/PageFrame";

const RateImport = ({ route }) => <PageFrame title={route.name} />;

export default RateImport;
