import axios from "axios";
import i18next from "i18next";
import { serverUrl } from "@config/environment";
import { probeServer } from "./reachability";
import { currentToken, endSession } from "./session";

const TIMEOUT_MS = 15_000;

/** Every failed call. `status` is 0 when the server was not reached; `details` is its answer. */
export class ApiError extends Error {
  constructor(status, details) {
    super(details.message);
    this.status = status;
    this.code = details.code;
    this.fields = details.fields ?? {};
    this.details = details;
  }
}

export const unreachable = () =>
  new ApiError(0, { code: "unreachable", message: i18next.t("common.unreachable") });

/** Downloads bypass axios, and one that is cut off fails in the platform's own words. */
export const explainFailedDownload = (error) =>
  Promise.reject(error.status ? error : unreachable());

function toApiError({ response }) {
  if (!response) return unreachable();
  const unexplained = { code: "unexpected", message: i18next.t("common.serverFault") };
  return new ApiError(response.status, response.data?.message ? response.data : unexplained);
}

/** Resolves to the answer's body, and rejects with an ApiError. */
const http = axios.create({ timeout: TIMEOUT_MS });

http.interceptors.request.use((config) => {
  config.baseURL = serverUrl;
  if (currentToken()) config.headers.Authorization = `Bearer ${currentToken()}`;
  return config;
});

/** A late answer to an earlier session must not reach the next user's cache, or end their session. */
function dropIfOutlived({ headers: { Authorization: sentAs } }) {
  if (sentAs && sentAs !== `Bearer ${currentToken()}`) throw new axios.CanceledError();
}

export const wasDropped = axios.isCancel;

http.interceptors.response.use(
  (response) => {
    dropIfOutlived(response.config);
    return response.data;
  },
  async (failure) => {
    if (!axios.isAxiosError(failure) || axios.isCancel(failure)) throw failure;
    dropIfOutlived(failure.config);
    const error = toApiError(failure);
    if (error.status === 401 && failure.config.headers.Authorization)
      await endSession({ forced: true });
    if (error.status === 0 || error.status > 501) probeServer();
    throw error;
  },
);

export default http;
