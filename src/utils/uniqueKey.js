const randomWord = () => Math.random().toString(36).slice(2);

/** Tells one write from another. It is no secret, so it needs no secure random source. */
export const uniqueKey = () => `${Date.now().toString(36)}-${randomWord()}${randomWord()}`;
