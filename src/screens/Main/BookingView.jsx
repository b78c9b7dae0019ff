import PageFrame from "@components/frames/PageFrame";

const BookingView = ({ route }) => <PageFrame title={route.name} />;

export default BookingView;
