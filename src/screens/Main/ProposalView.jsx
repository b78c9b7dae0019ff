import PageFrame from "@components/frames/PageFrame";

const ProposalView = ({ route }) => <PageFrame title={route.name} />;

export default ProposalView;
