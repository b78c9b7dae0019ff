import { useState } from "react";
import { useTranslation } from "react-i18next";
import Share from "lucide-react-native/icons/share";
import FormFrame from "@components/frames/FormFrame";
import PendingFrame from "@components/frames/PendingFrame";
import PillButton from "@components/PillButton";
import QueryView from "@components/QueryView";
import Section from "@components/Section";
import StickyBar from "@components/StickyBar";
import SwitchCard from "@components/SwitchCard";
import { formatAmount } from "@core/money";
import { markupField } from "@core/schemas/fields";
import { exportPdf } from "@device/pdfExport";
import useAction from "@hooks/useAction";
import { useBrand, useClientCopy, useOwnCopy } from "@hooks/useCopies";
import useSettled from "@hooks/useSettled";
import { printableCopy } from "@utils/printing/document";
import CopyChecks from "./CopyChecks";
import CopyPreview from "./CopyPreview";
import MarkupCard from "./MarkupCard";

const CopyStudio = ({ source, brand, own, startsWhiteLabel }) => {
  const { t } = useTranslation();
  const [whiteLabel, setWhiteLabel] = useState(startsWhiteLabel);
  const [itemised, setItemised] = useState(true);
  // Until the agent types a markup, it follows the agency's default.
  const [typed = brand.defaultMarkupPct, setTyped] = useState();
  const { data: markupPct, error } = markupField.safeParse(typed);
  const settledPct = useSettled(markupPct);
  const client = useClientCopy(source, settledPct);
  const print = useAction((sheet) => exportPdf(printableCopy(sheet)));

  const variant = source.rfqId ?? source.packageId;
  const sheetOf = (copy) => ({
    copy: whiteLabel && !itemised ? { ...copy, lines: [] } : copy,
    logo: whiteLabel ? brand.logo : null,
    variant,
  });
  // Nothing is exported at a markup other than the one in the field.
  const isCurrent = !error && settledPct === markupPct && !client.isPlaceholderData;
  const ready = whiteLabel ? isCurrent && client.data?.copy : own;

  const footer = (
    <StickyBar
      figure={ready ? formatAmount(ready.total) : "–"}
      caption={t(whiteLabel ? "proposal.copy.clientTotal" : "proposal.totalNet")}
    >
      <PillButton
        icon={Share}
        title={t("proposal.copy.export")}
        disabled={!ready}
        busy={print.busy}
        onPress={() => print.run(sheetOf(ready))}
      />
    </StickyBar>
  );

  return (
    <FormFrame title={t("proposal.copy.title")} footer={footer}>
      <SwitchCard
        label={t("proposal.copy.whiteLabel")}
        hint={t(whiteLabel ? "proposal.copy.whiteLabelOn" : "proposal.copy.whiteLabelOff")}
        value={whiteLabel}
        onChange={setWhiteLabel}
      />
      {whiteLabel && (
        <MarkupCard
          own={own}
          value={typed}
          markupPct={markupPct}
          error={error?.issues[0].message}
          onChange={setTyped}
        />
      )}
      {whiteLabel && own.lines.length > 0 && (
        <SwitchCard
          label={t("proposal.copy.itemise")}
          hint={t("proposal.copy.itemiseHint")}
          value={itemised}
          onChange={setItemised}
        />
      )}
      <Section title={t(whiteLabel ? "proposal.copy.clientSees" : "proposal.copy.ownCopy")}>
        {whiteLabel ? (
          <QueryView query={client}>
            {({ copy, ...checks }) => (
              <>
                <CopyChecks hasLogo={Boolean(brand.logo)} {...checks} />
                <CopyPreview {...sheetOf(copy)} />
              </>
            )}
          </QueryView>
        ) : (
          <CopyPreview {...sheetOf(own)} />
        )}
      </Section>
    </FormFrame>
  );
};

/** The route's params are `{ rfqId, version }` or `{ packageId, pax }`, and `whiteLabel`. */
const ClientCopy = ({ route }) => {
  const { t } = useTranslation();
  const { whiteLabel = true, ...source } = route.params;
  const brand = useBrand();
  const own = useOwnCopy(source);
  if (brand.data && own.data)
    return (
      <CopyStudio source={source} brand={brand.data} own={own.data} startsWhiteLabel={whiteLabel} />
    );

  return <PendingFrame title={t("proposal.copy.title")} query={own.data ? brand : own} />;
};

export default ClientCopy;
