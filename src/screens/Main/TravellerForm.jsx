import PageFrame from "@components/frames/PageFrame";

const TravellerForm = ({ route }) => <PageFrame title={route.name} />;

export default TravellerForm;
