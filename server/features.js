import { accountRoutes } from "./accounts/routes.js";
import { setupRoutes } from "./accounts/setupRoutes.js";
import { startAssistant } from "./assistant/listener.js";
import { startForgettingPassports } from "./bookings/manifest/erasure.js";
import { bookingRoutes } from "./bookings/routes.js";
import { startStatusJob } from "./bookings/statusJob.js";
import { catalogueRoutes } from "./catalogue/routes.js";
import { chatRoutes, chatSocketEvents } from "./chat/routes.js";
import { clientCopyRoutes } from "./clientCopy/routes.js";
import { extractionRoutes } from "./extraction/routes.js";
import { startNotifications } from "./notifications/listener.js";
import { notificationRoutes } from "./notifications/routes.js";
import { overviewRoutes } from "./overview/routes.js";
import { packageRoutes } from "./packages/routes.js";
import { startForgettingKeys } from "./platform/idempotency.js";
import { startPipeline } from "./requests/pipeline.js";
import { requestRoutes } from "./requests/routes.js";

export const routes = [
  ...accountRoutes,
  ...setupRoutes,
  ...overviewRoutes,
  ...packageRoutes,
  ...extractionRoutes,
  ...requestRoutes,
  ...clientCopyRoutes,
  ...bookingRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...catalogueRoutes,
];

export const socketEvents = chatSocketEvents;

/** Each takes the context, and may return a function that stops it. */
export const backgroundWork = [
  startNotifications,
  startAssistant,
  startPipeline,
  startStatusJob,
  startForgettingPassports,
  startForgettingKeys,
];
