import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { connect } from "node:net";
import { LOOPBACK_HOST } from "./addresses";

export type StopService = () => Promise<void>;

export async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function startHttpServer(port: number, listener: RequestListener): Promise<StopService> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  return async () => {
    server.closeAllConnections();
    await once(server.close(), "close");
  };
}
