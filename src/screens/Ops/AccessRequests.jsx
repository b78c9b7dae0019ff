import PageFrame from "@components/frames/PageFrame";

const AccessRequests = ({ route }) => <PageFrame title={route.name} />;

export default AccessRequests;
