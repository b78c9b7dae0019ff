import PageFrame from "@components/frames/PageFrame";

const CompanyForm = ({ route }) => <PageFrame title={route.name} />;

export default CompanyForm;
