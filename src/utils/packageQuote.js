import { pricePackage } from "@core/prices";
import { paxField } from "@core/schemas/fields";

/** The group's price, worked out on the phone, or null while `pax` is not a valid group size. */
export const quoteFor = ({ pricePerPax, discountPct }, pax) =>
  paxField.safeParse(pax).success
    ? { pax, pricePerPax, ...pricePackage({ pricePerPax, pax, discountPct }) }
    : null;
