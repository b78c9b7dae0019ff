// Kept for each tab, like the token, so that two tabs can be two people.
const PREFIX = "kept:";

export const sessionStore = {
  getItem: async (key) => sessionStorage.getItem(PREFIX + key),
  setItem: async (key, value) => sessionStorage.setItem(PREFIX + key, value),
  removeItem: async (key) => sessionStorage.removeItem(PREFIX + key),
  clear: async () =>
    Object.keys(sessionStorage)
      .filter((key) => key.startsWith(PREFIX))
      .forEach((key) => sessionStorage.removeItem(key)),
};
