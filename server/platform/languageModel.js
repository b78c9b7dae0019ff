// The only way to the model that an operator may host. What it says is untrusted input.
import { z } from "zod";

const PATIENCE_MS = 4000;
const MOST_TOKENS = 700;
const MOST_BYTES = 64 * 1024;

/** Codes shaped like a passport number. A date such as 17SEP2027 is not one. */
const withoutPassportNumbers = (text) =>
  text.replace(/\b(?!\d\d?[a-z]{3})[a-z\d]{7,12}\b/gi, (code) =>
    /(\d\D*){4}/.test(code) ? "[number]" : code,
  );

async function readLimited(body) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > MOST_BYTES) throw new Error("its answer is too long");
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** The answer as parsed by the zod `schema`; null if there is no model, or it is slow or wrong. */
export async function askModel({ config, log }, { instructions, input, schema }) {
  if (!config.llmUrl) return null;
  try {
    const response = await fetch(`${config.llmUrl.replace(/\/$/, "")}/chat/completions`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      // A client's email goes to the address that the operator named, and nowhere else.
      redirect: "error",
      signal: AbortSignal.timeout(PATIENCE_MS),
      body: JSON.stringify({
        model: config.llmModel,
        temperature: 0,
        max_tokens: MOST_TOKENS,
        messages: [
          { role: "system", content: instructions },
          { role: "user", content: withoutPassportNumbers(input) },
        ],
        response_format: {
          type: "json_schema",
          json_schema: { name: "answer", strict: true, schema: z.toJSONSchema(schema) },
        },
      }),
    });
    const text = await readLimited(response.body);
    if (!response.ok) throw new Error(`it answered with status ${response.status}`);
    return schema.parse(JSON.parse(JSON.parse(text).choices[0].message.content));
  } catch (error) {
    // A parser's message quotes the answer, which may quote the client.
    const cause = error.name === "Error" ? error.message : error.name;
    log.warn(`The language model was not used: ${cause}`);
    return null;
  }
}
