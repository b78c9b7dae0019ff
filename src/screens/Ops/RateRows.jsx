import PageFrame from "@components/frames/PageFrame";

const RateRows = ({ route }) => <PageFrame title={route.name} />;

export default RateRows;
