import PageFrame from "@components/frames/PageFrame";

const PartnerForm = ({ route }) => <PageFrame title={route.name} />;

export default PartnerForm;
