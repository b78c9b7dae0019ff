import PageFrame from "@components/frames/PageFrame";

const RequestAccess = ({ route }) => <PageFrame title={route.name} />;

export default RequestAccess;
