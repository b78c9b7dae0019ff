import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { setItem } from "react-native-sensitive-info";

jest.mock("react-native-sensitive-info", () => {
  const items = new Map();
  return {
    setItem: jest.fn(async (key, value, { service }) => items.set(service + key, { value })),
    getItem: async (key, { service }) => items.get(service + key) ?? null,
    deleteItem: async (key, { service }) => items.delete(service + key),
  };
});

const { clearToken, readToken, saveToken } = jest.requireActual("./tokenVault");

test("the token is kept without a biometric prompt until it is cleared", async () => {
  await saveToken("secret");
  expect(setItem.mock.lastCall[2].accessControl).toBe("none");
  expect(await readToken()).toBe("secret");
  await clearToken();
  expect(await readToken()).toBeNull();
});

test("a token that outlived the app's deletion signs nobody in", async () => {
  await saveToken("secret");
  await createAsyncStorage("installation").clear();
  expect(await readToken()).toBeNull();
});
