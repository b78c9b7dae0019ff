import { sessionStore } from "@device/sessionStore";
import http, { unreachable } from "../http";
import { addDocument, recordDeposit } from "./bookings";
import { addTraveller } from "./manifests";

const withKey = (key) => ({ headers: { "Idempotency-Key": key } });
const lose = (call) => expect(call).rejects.toMatchObject({ code: "unreachable" });
const keysSent = () => http.post.mock.calls.map(([, , { headers }]) => headers["Idempotency-Key"]);

beforeEach(() => jest.spyOn(http, "post").mockRejectedValue(unreachable()));

afterEach(() => {
  http.post.mockRestore();
  return sessionStore.clear();
});

test("a deposit whose answer was lost keeps its key on a new screen, for that booking only", async () => {
  const payment = { amount: "500.00", note: "" };
  await lose(recordDeposit("spring", payment, withKey("first")));
  await lose(recordDeposit("autumn", payment, withKey("second")));
  await lose(recordDeposit("spring", payment, withKey("third")));
  expect(keysSent()).toEqual(["first", "second", "first"]);
});

test("a document keeps its key when the same file is picked again", async () => {
  const voucher = (name, uri) => ({ kind: "voucher", file: { name, size: 9, uri, part: uri } });
  await lose(addDocument("spring", voucher("hotel.pdf", "file:///1"), withKey("first")));
  await lose(addDocument("spring", voucher("hotel.pdf", "file:///2"), withKey("second")));
  await lose(addDocument("spring", voucher("cruise.pdf", "file:///3"), withKey("third")));
  expect(keysSent()).toEqual(["first", "first", "third"]);
});

test("a traveller whose answer was lost leaves nothing on the phone", async () => {
  const setItem = jest.spyOn(sessionStore, "setItem").mockClear();
  await lose(addTraveller("spring", { passportNo: "ZX1234567" }, withKey("first")));
  expect(setItem).not.toHaveBeenCalled();
});
