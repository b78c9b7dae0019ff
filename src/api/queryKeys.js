/** Every query key starts with one of these, so that news can refresh all that it touches. */
const KEYS = {
  welcome: "welcome",
  viewer: "viewer",
  overview: "overview",
  accounts: "accounts",
  places: "places",
  catalogue: "catalogue",
  packages: "packages",
  requests: "requests",
  bookings: "bookings",
  threads: "threads",
  messages: "messages",
  notifications: "notifications",
};

export default KEYS;
