import PageFrame from "@components/frames/PageFrame";

const RateTables = ({ route }) => <PageFrame title={route.name} />;

export default RateTables;
