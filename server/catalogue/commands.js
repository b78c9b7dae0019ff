export const addCatalogueCommands = () => {};
