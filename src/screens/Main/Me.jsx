import PageFrame from "@components/frames/PageFrame";

const Me = ({ route }) => <PageFrame title={route.name} />;

export default Me;
