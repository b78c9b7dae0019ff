import { sessionStore } from "@device/sessionStore";
import { ApiError, unreachable } from "./http";
import keepingKey from "./keepingKey";

/** Sends each input as if from a new screen, which brings a new key, and gives the keys used. */
async function keysUsed(tries) {
  const used = [];
  for (const [index, [input, failure]] of tries.entries()) {
    const send = async (_, key) => {
      used.push(key);
      if (failure) throw failure;
    };
    const outcome = await keepingKey("order", send)(input, index).catch((error) => error);
    expect(outcome).toBe(failure);
  }
  return used;
}

afterEach(() => sessionStore.clear());

test("after a lost answer the same order keeps its key, until it is answered", async () => {
  expect(await keysUsed([["A", unreachable()], ["A"], ["A"]])).toEqual([0, 0, 2]);
});

test("another order, or one that was refused, gets a key of its own", async () => {
  const refusal = new ApiError(409, { code: "key_reused" });
  expect(await keysUsed([["A", unreachable()], ["B", refusal], ["B"]])).toEqual([0, 1, 2]);
});

test("the same order two days later is a new one", async () => {
  const clock = jest.spyOn(Date, "now").mockReturnValueOnce(Date.now() - 2 * 86_400_000);
  expect(await keysUsed([["A", unreachable()], ["A"]])).toEqual([0, 1]);
  clock.mockRestore();
});
