import PageFrame from "@components/frames/PageFrame";

const Home = ({ route }) => <PageFrame title={route.name} />;

export default Home;
