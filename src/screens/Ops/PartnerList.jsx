import PageFrame from "@components/frames/PageFrame";

const PartnerList = ({ route }) => <PageFrame title={route.name} />;

export default PartnerList;
