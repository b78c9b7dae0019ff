import PageFrame from "@components/frames/PageFrame";

const Brand = ({ route }) => <PageFrame title={route.name} />;

export default Brand;
