// The expected figures come from whole cents in BigInt, with none of the code under test.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { pricePackage, sellingPrice, spreadMarkup } from "./prices.js";
import { TIERS } from "./tiers.js";

const RUNS = { seed: 20270106, numRuns: 2000 };
const DISCOUNTS = { none: 0n, silver: 3n, gold: 6n, platinum: 10n };

const halfUp = (numerator, denominator) => (2n * numerator + denominator) / (2n * denominator);
const written = (cents) => `${cents / 100n}.${String(cents % 100n).padStart(2, "0")}`;
const read = (amount) => BigInt(amount.replace(".", ""));
const total = (values) => values.reduce((sum, value) => sum + value, 0n);

const cents = fc.bigInt({ min: 0n, max: 10_000_000n });

for (const [tier, pct] of Object.entries(DISCOUNTS)) {
  test(`a package's price for the tier "${tier}" matches integer arithmetic`, () => {
    const { discountPct } = TIERS[tier];
    const agrees = (price, pax) => {
      const gross = price * BigInt(pax);
      const net = halfUp(gross * (100n - pct), 100n);
      assert.deepEqual(pricePackage({ pricePerPax: written(price), pax, discountPct }), {
        grossPrice: written(gross),
        discountPct: Number(pct),
        discount: written(gross - net),
        netPrice: written(net),
        depositDue: written(halfUp(net * 30n, 100n)),
      });
    };
    fc.assert(fc.property(cents, fc.integer({ min: 10, max: 200 }), agrees), RUNS);
  });
}

test("half a cent rounds up, in the net and in the deposit", () => {
  const price = pricePackage({ pricePerPax: "100.15", pax: 10, discountPct: 3 });
  assert.deepEqual([price.netPrice, price.discount], ["971.46", "30.04"]);
  const { depositDue } = pricePackage({ pricePerPax: "100.05", pax: 11, discountPct: 0 });
  assert.equal(depositDue, "330.17");
});

test("marked-up lines add up to the marked-up total, each within a cent of its share", () => {
  const hundredths = fc.integer({ min: 0, max: 20_000 });
  const addsUp = (lines, markup) => {
    const factor = 10_000n + BigInt(markup);
    const expected = halfUp(total(lines) * factor, 10_000n);
    const spread = spreadMarkup(lines.map(written), markup / 100).map(read);
    assert.equal(sellingPrice(written(total(lines)), markup / 100), written(expected));
    assert.equal(total(spread), expected);
    lines.forEach((line, index) => {
      const drift = spread[index] * 10_000n - line * factor;
      assert.ok(drift > -10_000n && drift < 10_000n);
    });
  };
  fc.assert(fc.property(fc.array(cents, { maxLength: 40 }), hundredths, addsUp), RUNS);
});
