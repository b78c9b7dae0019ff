import PageFrame from "@components/frames/PageFrame";

const ThreadView = ({ route }) => <PageFrame title={route.name} />;

export default ThreadView;
