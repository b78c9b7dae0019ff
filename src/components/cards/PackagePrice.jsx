import { useTranslation } from "react-i18next";
import { formatAmount, subtractAmount } from "@core/money";
import { DEPOSIT_PCT } from "@core/prices";
import useViewer from "@hooks/useViewer";
import PriceLedger from "./PriceLedger";

/** `quote` is a group's price from `pricePackage`, with its `pax` and `pricePerPax`. */
const PackagePrice = ({ quote }) => {
  const { t } = useTranslation();
  const { tier } = useViewer().partner;
  const { pax, pricePerPax, discountPct: pct } = quote;

  return (
    <PriceLedger
      rows={[
        {
          label: t("packages.gross"),
          detail: t("packages.grossWorking", { pax, price: formatAmount(pricePerPax) }),
          amount: quote.grossPrice,
        },
        pct > 0
          ? {
              label: t("packages.tierDiscount", { tier: t(`common.tier.${tier}`), pct }),
              amount: subtractAmount(0, quote.discount),
              tone: "good",
            }
          : { label: t("packages.noDiscount"), amount: quote.discount },
        { label: t("packages.net"), amount: quote.netPrice, total: true },
        { label: t("packages.deposit", { pct: DEPOSIT_PCT }), amount: quote.depositDue },
      ]}
    />
  );
};

export default PackagePrice;
