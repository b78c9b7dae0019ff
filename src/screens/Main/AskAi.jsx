import PageFrame from "@components/frames/PageFrame";

const AskAi = ({ route }) => <PageFrame title={route.name} />;

export default AskAi;
