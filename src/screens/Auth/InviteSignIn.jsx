import PageFrame from "@components/frames/PageFrame";

const InviteSignIn = ({ route }) => <PageFrame title={route.name} />;

export default InviteSignIn;
