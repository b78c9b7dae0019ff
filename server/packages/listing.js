export const listPackages = async () => ({ items: [], nextCursor: null });
