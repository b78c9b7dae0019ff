import PageFrame from "@components/frames/PageFrame";

const PackageBooking = ({ route }) => <PageFrame title={route.name} />;

export default PackageBooking;
