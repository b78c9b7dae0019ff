import PageFrame from "@components/frames/PageFrame";

const ChangeRequest = ({ route }) => <PageFrame title={route.name} />;

export default ChangeRequest;
