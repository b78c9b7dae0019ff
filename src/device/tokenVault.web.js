// Session storage belongs to one tab, so two tabs can be signed in as different people.
const KEY = "session-token";

export const readToken = async () => sessionStorage.getItem(KEY);

export const saveToken = async (token) => sessionStorage.setItem(KEY, token);

export const clearToken = async () => sessionStorage.removeItem(KEY);
