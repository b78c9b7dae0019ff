import PageFrame from "@components/frames/PageFrame";

const ClientCopy = ({ route }) => <PageFrame title={route.name} />;

export default ClientCopy;
