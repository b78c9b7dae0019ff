export const catalogueRoutes = [];
