import { useTranslation } from "react-i18next";
import AppText from "@components/AppText";
import Card from "@components/Card";
import PackagePrice from "@components/cards/PackagePrice";
import ConfirmSheet from "@components/ConfirmSheet";
import FactRow from "@components/FactRow";
import Notice from "@components/Notice";
import { formatDayRange, tourEnd } from "@core/days";
import { formatAmount } from "@core/money";
import { translateMessage } from "@locales/setup";

/** `review` holds the `order`, the `quote` being agreed to, and any `priceChange` to explain. */
const ConfirmBooking = ({ offered, review: { order, quote, priceChange }, ...sheet }) => {
  const { t } = useTranslation();
  const dates = formatDayRange(order.startDate, tourEnd(order.startDate, offered.days));

  return (
    <ConfirmSheet
      title={t("packages.confirmTitle")}
      confirmTitle={t("packages.confirm", { net: formatAmount(quote.netPrice) })}
      {...sheet}
    >
      {priceChange ? <Notice kind="bad" text={translateMessage(priceChange)} /> : null}
      <Card flat>
        <AppText variant="heading">{offered.title}</AppText>
        <FactRow label={t("common.dates")} value={dates} />
        <FactRow label={t("packages.leadName")} value={order.leadName} />
      </Card>
      <PackagePrice quote={quote} />
      <AppText variant="meta" tone="slate">
        {t("packages.confirmText")}
      </AppText>
    </ConfirmSheet>
  );
};

export default ConfirmBooking;
