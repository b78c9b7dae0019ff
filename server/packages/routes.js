import { z } from "zod";
import { optionalText } from "../../core/schemas/fields.js";
import {
  PACKAGE_KINDS,
  PACKAGE_SORTS,
  packageEditSchema,
  packageSchema,
} from "../../core/schemas/package.js";
import { pageOf, pageQuery } from "../platform/paging.js";
import { searchField } from "../platform/search.js";
import { packageAnswer, packageCardAnswer, packageCitiesAnswer } from "./answers.js";
import { listCities } from "./cities.js";
import {
  copyPackage,
  createPackage,
  downloadCover,
  editPackage,
  replaceCover,
  setOnSale,
} from "./editing.js";
import { listPackages } from "./listing.js";
import { getPackage } from "./reading.js";

const DAYS_HINT = "A length is a whole number of days.";

const lengthField = z
  .string(DAYS_HINT)
  .regex(/^\d{0,6}$/, DAYS_HINT)
  .transform((digits) => (digits ? Number(digits) : undefined))
  .optional();

const listQuery = pageQuery.extend({
  search: searchField,
  city: optionalText("the city", 80).optional(),
  kind: z.enum(PACKAGE_KINDS).optional(),
  minDays: lengthField,
  maxDays: lengthField,
  sort: z.enum(PACKAGE_SORTS).optional(),
  retired: z.stringbool().optional(),
});

const forOps = { access: "ops", answer: packageAnswer };

export const packageRoutes = [
  {
    route: "GET /packages",
    access: "any",
    summary: "Packages on sale, at the caller's tier price; ops can ask for the retired ones",
    query: listQuery,
    answer: pageOf(packageCardAnswer),
    handle: (ctx, { viewer, query }) => listPackages(ctx, viewer, query),
  },
  {
    route: "GET /packages/cities",
    access: "any",
    summary: "The cities that packages on sale visit",
    answer: packageCitiesAnswer,
    handle: listCities,
  },
  {
    route: "GET /packages/:id",
    access: "any",
    summary: "A package with its day plan",
    answer: packageAnswer,
    handle: (ctx, { viewer, params }) => getPackage(ctx, viewer, params.id),
  },
  {
    route: "GET /packages/:id/cover",
    access: "any",
    summary: "Download a package's cover photo",
    download: true,
    handle: (ctx, { params }) => downloadCover(ctx, params.id),
  },
  {
    ...forOps,
    route: "POST /packages",
    summary: "Create a package and put it on sale",
    body: packageSchema,
    status: 201,
    handle: (ctx, { viewer, body, key }) => createPackage(ctx, viewer, body, key),
  },
  {
    ...forOps,
    route: "PUT /packages/:id",
    summary: "Change a package; 409 if `version` is no longer the latest",
    body: packageEditSchema,
    handle: (ctx, { viewer, params, body }) => editPackage(ctx, viewer, params.id, body),
  },
  {
    ...forOps,
    route: "POST /packages/:id/copy",
    summary: "Copy a package; the copy starts retired",
    status: 201,
    handle: (ctx, { viewer, params, key }) => copyPackage(ctx, viewer, params.id, key),
  },
  {
    ...forOps,
    route: "POST /packages/:id/retire",
    summary: "Take a package off sale; its bookings stand",
    handle: (ctx, { viewer, params }) => setOnSale(ctx, viewer, params.id, false),
  },
  {
    ...forOps,
    route: "POST /packages/:id/restore",
    summary: "Put a retired package on sale",
    handle: (ctx, { viewer, params }) => setOnSale(ctx, viewer, params.id, true),
  },
  {
    ...forOps,
    route: "POST /packages/:id/cover",
    summary: "Upload a cover photo, as PNG or JPEG",
    upload: true,
    handle: (ctx, { viewer, params, file }) => replaceCover(ctx, viewer, params.id, file),
  },
  {
    ...forOps,
    route: "DELETE /packages/:id/cover",
    summary: "Remove the cover photo",
    handle: (ctx, { viewer, params }) => replaceCover(ctx, viewer, params.id),
  },
];
