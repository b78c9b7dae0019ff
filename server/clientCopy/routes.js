export const clientCopyRoutes = [];
