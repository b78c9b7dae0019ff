export { readDestination } from "./destinationFiles.js";
