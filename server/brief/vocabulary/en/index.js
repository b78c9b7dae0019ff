import changes from "./changes.js";
import context from "./context.js";
import dates from "./dates.js";
import people from "./people.js";
import refusals from "./refusals.js";
import wishes from "./wishes.js";

export default { ...people, ...dates, ...context, ...refusals, ...changes, ...wishes };
