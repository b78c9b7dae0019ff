// A simulator shares the computer's loopback; Android reaches it after `adb reverse`.
const DEMO_URL = "http://localhost:4000";

// Babel writes the setting into the bundle, and metro.config.js refuses a release without it.
export const serverUrl = (process.env.TOUR_PARTNER_SERVER_URL || DEMO_URL).replace(/\/+$/, "");
