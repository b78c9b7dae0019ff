async function messageFromManager({ owner, manager }) {
  const { askThreadId } = await owner.get("/me");
  const socket = await manager.connect();
  await socket.emitWithAck("message:send", { threadId: askThreadId, body: "Hello" });
  socket.close();
  return { secret: askThreadId };
}

export const cases = {
  "GET /notifications": { for: "any", make: messageFromManager },
  "POST /notifications/seen": { for: "any", shared: true, make: () => ({ body: { upToId: "0" } }) },
};
