import PageFrame from "@components/frames/PageFrame";

const RequestForm = ({ route }) => <PageFrame title={route.name} />;

export default RequestForm;
