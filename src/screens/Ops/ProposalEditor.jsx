import PageFrame from "@components/frames/PageFrame";

const ProposalEditor = ({ route }) => <PageFrame title={route.name} />;

export default ProposalEditor;
