import PageFrame from "@components/frames/PageFrame";

const RequestArchive = ({ route }) => <PageFrame title={route.name} />;

export default RequestArchive;
