import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { NEVER_STORED, queryClient } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import {
  readBrand,
  readClientCopy,
  readOwnCopy,
  removeLogo,
  saveBrand,
  uploadLogo,
} from "@api/services/copies";
import { exportPdf } from "@device/pdfExport";
import { printableCopy } from "@utils/printing/document";
import useAction from "./useAction";

const BRAND_KEY = [KEYS.accounts, "brand"];

const rootOf = ({ rfqId }) => (rfqId ? KEYS.requests : KEYS.packages);

/** A logo can be larger than one entry in the phone's storage may be. */
export const useBrand = () =>
  useQuery({ queryKey: BRAND_KEY, queryFn: readBrand, ...NEVER_STORED });

const useBrandAction = (send, done) =>
  useAction((input) => send(input), {
    done,
    onSuccess: (brand) => queryClient.setQueryData(BRAND_KEY, brand),
  });

export const useSaveBrand = (done) => useBrandAction(saveBrand, done);

export const useUploadLogo = (done) =>
  useBrandAction((file) => uploadLogo(file).finally(file.discard), done);

export const useRemoveLogo = (done) => useBrandAction(removeLogo, done);

export const useOwnCopy = (source) =>
  useQuery({ queryKey: [rootOf(source), "ownCopy", source], queryFn: () => readOwnCopy(source) });

/** While a new markup loads, the last copy stays, as `isPlaceholderData`. */
export const useClientCopy = (source, markupPct) =>
  useQuery({
    queryKey: [rootOf(source), "clientCopy", source, markupPct],
    queryFn: () => readClientCopy(source, markupPct),
    enabled: markupPct !== undefined,
    placeholderData: keepPreviousData,
    ...NEVER_STORED,
  });

async function readUsualSheet(source, { whiteLabel, markupPct }) {
  if (!whiteLabel) return { copy: await readOwnCopy(source), logo: null, mentionsMoney: [] };
  const [client, { logo }] = await Promise.all([readClientCopy(source, markupPct), readBrand()]);
  return { ...client, logo };
}

/** Exports a proposal without a preview. A copy that mentions an amount not marked up is `held`. */
export const useUsualExport = (source) =>
  useAction(async (choices) => {
    const { copy, logo, mentionsMoney } = await readUsualSheet(source, choices);
    const held = mentionsMoney.length > 0;
    if (!held) await exportPdf(printableCopy({ copy, logo, variant: source.rfqId }));
    return { held };
  });
