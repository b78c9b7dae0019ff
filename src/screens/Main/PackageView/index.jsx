import { useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "react-i18next";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Share from "lucide-react-native/icons/share";
import Card from "@components/Card";
import PackageCover from "@components/cards/PackageCover";
import PackagePrice from "@components/cards/PackagePrice";
import CountField from "@components/CountField";
import CoverFrame from "@components/frames/CoverFrame";
import PendingFrame from "@components/frames/PendingFrame";
import MenuRow from "@components/MenuRow";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import QueryView from "@components/QueryView";
import StickyBar from "@components/StickyBar";
import { MAX_DESTINATIONS, MAX_PAX, MIN_PAX } from "@core/limits";
import { formatAmount } from "@core/money";
import { offerProblems } from "@core/packages";
import { paxField } from "@core/schemas/fields";
import { useListedPackage, usePackage } from "@hooks/usePackages";
import { translateMessage } from "@locales/setup";
import ROUTES from "@navigation/routeNames";
import { quoteFor } from "@utils/packageQuote";
import { describeStars } from "@utils/requestText";
import ClientPrice from "./ClientPrice";
import Program from "./Program";

const USUAL_GROUP = 20;

const PackageView = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { packageId } = route.params;
  const query = usePackage(packageId);
  const listed = useListedPackage(packageId);
  const [pax, setPax] = useState(USUAL_GROUP);
  const offered = query.data ?? listed;

  if (!offered) {
    return <PendingFrame title={t("packages.one")} query={query} />;
  }

  const { title, days, hotelTier, cities, active } = offered;
  const quote = quoteFor(offered, pax);
  const facts = [
    t("common.days", { count: days }),
    describeStars(hotelTier),
    t(`packages.kind.${offered.kind}`),
  ];

  const customise = () => {
    const destinations = cities.slice(0, MAX_DESTINATIONS);
    const notes = t("packages.basedOn", { title, days });
    const prefill = { title, pax: quote?.pax, destinations, hotelTier, notes };
    navigation.navigate(ROUTES.RequestForm, { prefill, days });
  };

  const footer = active && (
    <StickyBar
      figure={formatAmount(quote?.netPrice ?? offered.netPerPax)}
      caption={
        quote
          ? t("packages.netFor", { pax, each: formatAmount(offered.netPerPax) })
          : t("packages.netPerPax")
      }
    >
      <PillButton
        title={t("packages.book")}
        needsServer
        style={styles.book}
        onPress={() => navigation.navigate(ROUTES.PackageBooking, { packageId, pax })}
      />
    </StickyBar>
  );

  return (
    <CoverFrame
      cover={<PackageCover item={offered} style={styles.cover} />}
      title={title}
      subtitle={facts.join(" · ")}
      footer={footer}
    >
      {active ? (
        <>
          <Card flat style={styles.price}>
            <CountField
              label={t("packages.travellers")}
              value={pax}
              onChange={setPax}
              min={MIN_PAX}
              max={MAX_PAX}
              error={translateMessage(paxField.safeParse(pax).error?.issues[0].message)}
            />
            {quote && <PackagePrice quote={quote} />}
          </Card>
          {quote && <ClientPrice quote={quote} />}
          {quote && (
            <MenuRow
              icon={Share}
              title={t("packages.share")}
              detail={t("packages.shareDetail")}
              onPress={() => navigation.navigate(ROUTES.ClientCopy, { packageId, pax })}
            />
          )}
        </>
      ) : (
        <Notice kind="warn" text={translateMessage(offerProblems(offered).packageId)} />
      )}
      <MenuRow
        icon={PencilLine}
        title={t("packages.customise")}
        detail={t("packages.customiseDetail")}
        style={active && quote && styles.paired}
        onPress={customise}
      />
      <QueryView query={query}>{(detail) => <Program offered={detail} />}</QueryView>
    </CoverFrame>
  );
};

export default PackageView;

const styles = StyleSheet.create({
  cover: { flex: 1 },
  price: { gap: 14 },
  paired: { marginTop: -8 },
  book: { minWidth: 120 },
});
