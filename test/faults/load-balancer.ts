import { once } from "node:events";
import { type AddressInfo, connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** Spreads TCP connections over loopback `ports` in turn, so a retry can reach another process. */
export async function startLoadBalancer(ports: number[]) {
  let connectionCount = 0;
  const server = createServer({ noDelay: true }, (client) => {
    connectionCount += 1;
    const port = ports[connectionCount % ports.length];
    const upstream = connect({ host: "127.0.0.1", port, noDelay: true });
    pipeline(client, upstream, client, () => client.destroy());
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close(),
  };
}
