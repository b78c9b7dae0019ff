import PageFrame from "@components/frames/PageFrame";

const BookingList = ({ route }) => <PageFrame title={route.name} />;

export default BookingList;
