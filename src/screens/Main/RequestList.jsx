import PageFrame from "@components/frames/PageFrame";

const RequestList = ({ route }) => <PageFrame title={route.name} />;

export default RequestList;
