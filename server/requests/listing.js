export const listRequests = async () => ({ items: [], nextCursor: null });
