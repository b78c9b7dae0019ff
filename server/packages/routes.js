export const packageRoutes = [];
