import PageFrame from "@components/frames/PageFrame";

const StaffList = ({ route }) => <PageFrame title={route.name} />;

export default StaffList;
