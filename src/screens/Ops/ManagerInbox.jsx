import PageFrame from "@components/frames/PageFrame";

const ManagerInbox = ({ route }) => <PageFrame title={route.name} />;

export default ManagerInbox;
