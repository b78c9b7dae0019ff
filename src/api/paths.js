/** The root of each resource on the server. Services append ids and actions. */
const PATHS = {
  health: "/health",
  welcome: "/welcome",
  auth: "/auth",
  accessRequests: "/access-requests",
  me: "/me",
  home: "/home",
  brand: "/brand",
  operator: "/operator",
  partners: "/partners",
  users: "/users",
  staff: "/staff",
  places: "/places",
  rates: "/rates",
  packages: "/packages",
  requests: "/rfqs",
  queue: "/ops/queue",
  bookings: "/bookings",
  threads: "/threads",
  notifications: "/notifications",
};

export default PATHS;
