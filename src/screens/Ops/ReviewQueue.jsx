import PageFrame from "@components/frames/PageFrame";

const ReviewQueue = ({ route }) => <PageFrame title={route.name} />;

export default ReviewQueue;
