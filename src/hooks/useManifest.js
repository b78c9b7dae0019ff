import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { explainFailedDownload } from "@api/http";
import { NEVER_STORED } from "@api/queryCache";
import KEYS from "@api/queryKeys";
import * as manifests from "@api/services/manifests";
import { TABLE_FORMATS } from "@core/tableFormats";
import { shareDownload } from "@device/savedFiles";
import useAction from "./useAction";
import { useBookingAction } from "./useBookings";

/** Its passport numbers are masked, so it may be kept on the phone. */
export const useManifest = (bookingId) =>
  useQuery({
    queryKey: [KEYS.bookings, "manifest", bookingId],
    queryFn: () => manifests.getManifest(bookingId),
  });

/** `pickId` tells one choice of a file from the next, since a corrected file keeps its name. */
export const useManifestPreview = (bookingId, file, answers) =>
  useQuery({
    ...NEVER_STORED,
    queryKey: [KEYS.bookings, "preview", bookingId, file?.pickId, answers],
    queryFn: () => manifests.previewManifest(bookingId, { file, ...answers }),
    enabled: Boolean(file),
    placeholderData: keepPreviousData,
  });

export const useAddTraveller = (id) => useBookingAction(manifests.addTraveller, id);
export const useEditTraveller = (id) => useBookingAction(manifests.editTraveller, id);
export const useRemoveTraveller = (id) => useBookingAction(manifests.removeTraveller, id);
export const useRevealPassport = (id) => useBookingAction(manifests.revealPassport, id);
export const useImportManifest = (id) => useBookingAction(manifests.importManifest, id);

export const useExportManifest = ({ id, reference }) =>
  useAction(() =>
    shareDownload({
      name: `${reference}-manifest.csv`,
      mimeType: TABLE_FORMATS.csv,
      path: manifests.exportPath(id),
    }).catch(explainFailedDownload),
  );
