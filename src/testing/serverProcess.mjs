// The real server, in a process of its own because Jest cannot load it beside React Native.
import { startTestServer } from "../../server/testing/testServer.js";

const server = await startTestServer(null, { time: null, ...JSON.parse(process.argv[2]) });
process.on("disconnect", () => process.exit());
process.send({ url: server.url, users: server.users });
