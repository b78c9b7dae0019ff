import PageFrame from "@components/frames/PageFrame";

const RateForm = ({ route }) => <PageFrame title={route.name} />;

export default RateForm;
