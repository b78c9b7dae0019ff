import { useState } from "react";
import { useTranslation } from "react-i18next";
import ConfirmSheet from "@components/ConfirmSheet";
import PillButton from "@components/PillButton";
import { useCancelRequest } from "@hooks/useRequests";

/** The sheet outlives the button, so that it can slide away once the request is cancelled. */
const CancelButton = ({ rfqId, offered }) => {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const cancel = useCancelRequest(rfqId);

  return (
    <>
      {offered && (
        <PillButton
          kind="danger"
          title={t("requests.cancel")}
          needsServer
          onPress={() => setAsking(true)}
        />
      )}
      <ConfirmSheet
        visible={asking && offered}
        title={t("requests.cancelTitle")}
        text={t("requests.cancelText")}
        confirmTitle={t("requests.cancelConfirm")}
        cancelTitle={t("requests.keep")}
        danger
        busy={cancel.busy}
        onConfirm={() => cancel.run({})}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default CancelButton;
