import assert from "node:assert/strict";
import { test } from "node:test";
import { formatAmount } from "../../core/money.js";
import { getUser } from "../accounts/users.js";
import { startWithBooking } from "../testing/bookingSteps.js";
import { approveAs, requestInReview } from "../testing/requestSteps.js";
import { answerQuestion } from "./answering.js";

const HANDED_OVER = /I have passed this to/;

// For each kind of question, conversations (with " / " between messages) and what the reply says.
const KINDS = {
  "a sentence that sets the scene raises no topic": [
    ["My client sells insurance. Sapa rice terraces for 20?", /For 20 pax it is \$10,810\.00/],
    ["I was off sick and the weather was foul. What is the Brightwell deposit?", /\$1,410\.00/],
    ["Our auditor wants to know which booking is the biggest", /^Ada Brightwell/],
    ["Two guests are vegan. Which restaurants in Hue?", /Bodhi Leaf/],
    ["Brightwell want fireworks. Is that ok?", HANDED_OVER],
  ],
  "a question about a deed is not an order": [
    ["Who do I need to chase for deposits?", /Ada Brightwell: \$1,410\.00/],
    ["They might need to cancel. What are the cancellation terms?", /25% from 30 days/],
    ["When do I need to upload the Brightwell names? Please add two pax", HANDED_OVER],
  ],
  "news of a change reaches the manager": [
    ["Brightwell have changed their dates", HANDED_OVER],
    ["Brightwell up to 27", HANDED_OVER],
    ["How much is an extra night for Brightwell?", HANDED_OVER],
  ],
  "a follow-up corrects the size of a quote": [
    ["Sapa rice terraces for 20 / sorry, 22 not 20", /For 22 pax it is \$11,891\.00/],
    ["Sapa rice terraces for 20 / add 4 more", /For 24 pax it is \$12,972\.00/],
    ["Sapa rice terraces for 20 / book it for 22", HANDED_OVER],
    ["Brightwell total? / make it 22", HANDED_OVER],
  ],
  "a short question about something else drops the last subject": [
    ["Brightwell total? / who is our manager", /^Your account manager is/],
  ],
  "a word is read by its neighbours": [
    ["Names of your 5 star Halong ships?", /^We work with:\n• Moonlit Isles/],
    ["Passport no. of the lead traveller on Brightwell", HANDED_OVER],
    ["20 pax: Sapa rice terraces vs Hanoi and Ha Long Bay", /\$10,810\.00[^]*\$9,400\.00/],
  ],
  "a named year is kept": [
    ["When is Tet in 2029?", /6–20 Feb 2029/],
    ["When is Tet? / and next year?", /19 Jan – 2 Feb 2028/],
    ["When is Tet in 2050?", HANDED_OVER],
    ["Do we have any groups in February 2028?", /^None of your bookings/],
  ],
  "the catalogue's limits and closures are answered": [
    ["Can Con Dao take 80 pax?", /groups of 10 to 50/],
    ["Can we visit the Cham Islands in November?", /closed from 1 Sep to 31 Mar/],
    ["How many guests go on a 45 seater?", /45 seats, for up to 35/],
    ["Which Halong cruise has a pool?", /^We work with:\n• Celestial Dragon[^•]*$/],
  ],
  "an answer that leaves out what was asked is handed over": [
    ["Is there parking at the Lotus Gate Hotel?", HANDED_OVER],
    ["Are there hairdryers in the Brightwell hotel?", HANDED_OVER],
    ["Taxi fare from Hanoi airport?", HANDED_OVER],
    ["Deposit for the Oakley group?", HANDED_OVER],
    ["Sapa rice terraces in 5 star for 20, how much?", HANDED_OVER],
    ["Do Brightwell get to kayak?", /Day 3.*kayak/],
  ],
};

test("questions in an agent's own words", async (t) => {
  const { server, gold, ops } = await startWithBooking(t);
  const viewer = await getUser(server.ctx, gold.user.id);
  const ask = (conversation) => answerQuestion(server.ctx, viewer, conversation.split(" / "));

  for (const [kind, cases] of Object.entries(KINDS)) {
    await t.test(kind, async () => {
      for (const [conversation, reply] of cases) {
        const { body, toManager } = await ask(conversation);
        assert.match(body, reply, `${conversation}\n${body}`);
        assert.equal(toManager, reply === HANDED_OVER, conversation);
      }
    });
  }

  await t.test("a proposal gives the other prices that it holds, and no more", async () => {
    const { id } = await requestInReview(server, gold, { title: "Juniper alumni" });
    await approveAs(ops, id);
    const { costing } = await gold.get(`/rfqs/${id}/proposal`);
    const [{ hotelTier, totalNet }] = costing.hotelTiers;
    const { body } = await ask(`Juniper total? / what is the price in ${hotelTier}* instead`);
    assert.ok(body.includes(formatAmount(totalNet)), body);
    assert.match((await ask("Juniper price for 173 pax?")).body, HANDED_OVER);
  });
});
