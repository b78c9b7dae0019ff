import PageFrame from "@components/frames/PageFrame";

const SetupMenu = ({ route }) => <PageFrame title={route.name} />;

export default SetupMenu;
