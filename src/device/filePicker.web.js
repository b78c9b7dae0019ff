const KINDS = {
  table: ".csv,.tsv,.txt,.xlsx,.xls",
  document: ".pdf,.png,.jpg,.jpeg",
  image: ".png,.jpg,.jpeg",
};

function describe(file) {
  const uri = URL.createObjectURL(file);
  const discard = async () => URL.revokeObjectURL(uri);
  return { name: file.name, size: file.size, uri, part: file, discard };
}

export function pickFile(kind) {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: KINDS[kind],
    hidden: true,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve(describe(input.files[0]));
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}
