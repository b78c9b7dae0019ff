// A request's brief is stored in two rows: what lists show in `rfqs`, and the rest in `rfqDetails`.
import { foldText } from "../../core/text.js";
import { getPartner } from "../accounts/partners.js";

// The text is part of an index, and PostgreSQL refuses entries above 2,700 bytes.
const MAX_SEARCH_CHARS = 600;

const PLACES_IN_TITLE = 3;
const placeList = new Intl.ListFormat("en-GB");

export const referenceOf = (id) => `R-${id.slice(-6).toUpperCase()}`;

/** "Hanoi, Hue and 3 more", for a request that its partner did not name. */
export function titleFor(destinations) {
  if (destinations.length <= PLACES_IN_TITLE) return placeList.format(destinations);
  const named = destinations.slice(0, PLACES_IN_TITLE - 1);
  return placeList.format([...named, `${destinations.length - named.length} more`]);
}

export const listedColumns = ({ id, title, partnerName }, brief) => ({
  title,
  pax: brief.pax,
  startDate: brief.startDate,
  endDate: brief.endDate,
  destinations: JSON.stringify(brief.destinations),
  hotelTier: brief.hotelTier,
  searchText: foldText(
    [referenceOf(id), title, partnerName, ...brief.destinations].join(" "),
  ).slice(0, MAX_SEARCH_CHARS),
});

export const detailColumns = ({ freePlaces = 0, singles = 0, wishes }) => ({
  freePlaces,
  singles,
  wishes: wishes ? JSON.stringify(wishes) : null,
});

export const loadDetails = (ctx, rfqId) =>
  ctx.db.selectFrom("rfqDetails").selectAll().where("rfqId", "=", rfqId).executeTakeFirstOrThrow();

export const saveDetails = (ctx, rfqId, columns) =>
  ctx.db.updateTable("rfqDetails").set(columns).where("rfqId", "=", rfqId).execute();

export const briefOf = (request, details) => ({
  pax: request.pax,
  startDate: request.startDate,
  endDate: request.endDate,
  destinations: JSON.parse(request.destinations),
  hotelTier: request.hotelTier,
  freePlaces: details.freePlaces,
  singles: details.singles,
  wishes: JSON.parse(details.wishes) ?? {},
});

/** Makes a locked request describe `brief`. A title that came from the places follows them. */
export async function adoptBrief(ctx, request, brief, otherColumns) {
  const { companyName: partnerName } = await getPartner(ctx, request.partnerId);
  const wasNamed = request.title !== titleFor(JSON.parse(request.destinations));
  const title = wasNamed ? request.title : titleFor(brief.destinations);
  await ctx.db
    .updateTable("rfqs")
    .set({ ...listedColumns({ id: request.id, title, partnerName }, brief), ...otherColumns })
    .where("id", "=", request.id)
    .execute();
  await saveDetails(ctx, request.id, detailColumns(brief));
}
