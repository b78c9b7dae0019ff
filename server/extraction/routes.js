export const extractionRoutes = [];
