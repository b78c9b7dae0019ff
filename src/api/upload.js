import http from "./http";

const UPLOAD_TIMEOUT_MS = 60_000;

/** `file` comes from the device's picker. Empty fields are left out. */
export default function upload(path, { file, ...fields }, config) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => value && form.append(name, value));
  form.append("file", file.part);
  return http.post(path, form, { ...config, timeout: UPLOAD_TIMEOUT_MS });
}
