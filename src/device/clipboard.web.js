// A browser may refuse to be read, which to the caller is the same as nothing to paste.
export const readClipboard = async () => navigator.clipboard.readText().catch(() => "");

export const copyText = async (text) => navigator.clipboard.writeText(text);
