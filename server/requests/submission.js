import { EVENTS } from "../../core/events.js";
import { requestFields, withBriefRules } from "../../core/schemas/request.js";
import { foldText } from "../../core/text.js";
import { slaDueAt } from "../../core/tiers.js";
import { getToday } from "../accounts/operator.js";
import { getPartner } from "../accounts/partners.js";
import { loadCatalogue } from "../catalogue/index.js";
import { parseOrRefuse } from "../platform/errors.js";
import { createOnce } from "../platform/transact.js";
import { detailColumns, listedColumns, titleFor } from "./brief.js";
import { getRequest } from "./detail.js";
import { addToHistory } from "./history.js";
import { AT_ONCE, WORK_WAITING } from "./leases.js";

const PLAIN_SCENE = "city";

/** The cover until a proposal brings its own: the first of the places that has scenery. */
function sceneFor(destinations, places) {
  const scenes = new Map(places.map(({ name, scene }) => [foldText(name), scene]));
  const scenic = destinations
    .map((name) => scenes.get(foldText(name)))
    .find((scene) => scene && scene !== PLAIN_SCENE);
  return scenic ?? PLAIN_SCENE;
}

async function storeRequest(ctx, viewer, id, fields) {
  parseOrRefuse(withBriefRules(requestFields, await getToday(ctx)), fields);
  const { destinations, notes = "", rawEmail = "" } = fields;
  const { id: partnerId, tier, companyName } = await getPartner(ctx, viewer.partnerId);
  const { places } = await loadCatalogue(ctx);
  const title = fields.title || titleFor(destinations);
  const createdAt = ctx.now().toISOString();
  const dueAt = slaDueAt(createdAt, tier);
  await ctx.db
    .insertInto("rfqs")
    .values({
      id,
      partnerId,
      ...listedColumns({ id, title, partnerName: companyName }, fields),
      scene: sceneFor(destinations, places),
      stage: "intake",
      createdAt,
      slaDueAt: dueAt,
      dueAt,
      workFrom: AT_ONCE,
    })
    .execute();
  await ctx.db
    .insertInto("rfqDetails")
    .values({ rfqId: id, notes, rawEmail, ...detailColumns(fields) })
    .execute();
  await addToHistory(ctx, id, { action: "submit", actor: viewer });
  ctx.announce(EVENTS.rfqStage, { rfqId: id, stage: "intake" }, { partnerId });
  ctx.announce(WORK_WAITING);
}

export async function submitRequest(ctx, viewer, fields, key) {
  const creation = { key, action: "request", input: fields };
  const id = await createOnce(ctx, viewer, creation, (ctx, id) =>
    storeRequest(ctx, viewer, id, fields),
  );
  return getRequest(ctx, viewer, id);
}
