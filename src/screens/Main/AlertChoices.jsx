import PageFrame from "@components/frames/PageFrame";

const AlertChoices = ({ route }) => <PageFrame title={route.name} />;

export default AlertChoices;
