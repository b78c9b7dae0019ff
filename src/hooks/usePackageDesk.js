import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import KEYS from "@api/queryKeys";
import {
  copyPackage,
  createPackage,
  editPackage,
  removeCover,
  setOnSale,
  uploadCover,
} from "@api/services/packages";
import useAction from "./useAction";
import { packageKey } from "./usePackages";

/** Keeps the answer at once, so that an editor opened next starts from the new version. */
function usePackageAction(send, done) {
  const queryClient = useQueryClient();
  const onSuccess = (changed) => queryClient.setQueryData(packageKey(changed.id), changed);
  return useAction(send, { refresh: [KEYS.packages], done, onSuccess });
}

/** Creates a package when there is no `id`. */
export function useSavePackage(id) {
  const { t } = useTranslation();
  const send = id ? (details) => editPackage(id, details) : createPackage;
  return usePackageAction(send, t("packages.saved"));
}

export function useCopyPackage() {
  const { t } = useTranslation();
  return usePackageAction(copyPackage, t("packages.copied"));
}

export const useSetOnSale = (id) => usePackageAction((onSale) => setOnSale(id, onSale));

/** Takes a picked file, or null to remove the photo. */
export const useSetCoverPhoto = (id) =>
  usePackageAction((picked) =>
    picked ? uploadCover(id, picked).finally(picked.discard) : removeCover(id),
  );
