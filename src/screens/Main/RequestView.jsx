import PageFrame from "@components/frames/PageFrame";

const RequestView = ({ route }) => <PageFrame title={route.name} />;

export default RequestView;
