import QueryView from "../QueryView";
import PageFrame from "./PageFrame";

/** Stands in for a screen whose `query` has no data yet: loading, failed or offline. */
const PendingFrame = ({ title, query }) => (
  <PageFrame title={title}>
    <QueryView query={query}>{() => null}</QueryView>
  </PageFrame>
);

export default PendingFrame;
