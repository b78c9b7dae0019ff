import PageFrame from "@components/frames/PageFrame";

const CodeEntry = ({ route }) => <PageFrame title={route.name} />;

export default CodeEntry;
