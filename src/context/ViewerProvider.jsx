import { useQuery } from "@tanstack/react-query";
import KEYS from "@api/queryKeys";
import { fetchViewer } from "@api/services/accounts";
import BareFrame from "@components/frames/BareFrame";
import QueryView from "@components/QueryView";
import ViewerContext from "./ViewerContext";

const toViewer = ({ user, ...surroundings }) => ({
  ...user,
  ...surroundings,
  isOps: user.role === "ops",
  isAdmin: user.role === "admin",
});

/** Holds its children back until the signed-in user is known, from the cache or the server. */
const ViewerProvider = ({ children }) => {
  const query = useQuery({ queryKey: [KEYS.viewer], queryFn: fetchViewer, select: toViewer });
  if (query.data) return <ViewerContext value={query.data}>{children}</ViewerContext>;

  return (
    <BareFrame>
      <QueryView query={query} />
    </BareFrame>
  );
};

export default ViewerProvider;
