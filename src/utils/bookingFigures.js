import { compareAmounts, subtractAmount } from "@core/money";

export const isAboveZero = (amount) => compareAmounts(amount, 0) > 0;

export function depositLeft({ depositDue, depositPaid }) {
  const left = subtractAmount(depositDue, depositPaid);
  return isAboveZero(left) ? left : "0.00";
}
