export { loadDestination, readDestination } from "./destinationFiles.js";
export { loadCatalogue } from "./store.js";
