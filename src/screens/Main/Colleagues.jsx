import PageFrame from "@components/frames/PageFrame";

const Colleagues = ({ route }) => <PageFrame title={route.name} />;

export default Colleagues;
