import { networkInterfaces } from 'node:os';
import type { Context } from '../context';
import { codeOf, OperatorError } from '../errors';
import type { App } from './routes';

const lanHosts = () =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

/** Starts listening, and tells the context where. */
export async function listen(app: App, context: Context): Promise<void> {
  const { host, port, isLan, publicUrl, certificate } = context.settings;
  await app.listen({ host, port, listenTextResolver: () => 'Listening' }).catch((error) => {
    if (codeOf(error) !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Choose another with --port.`);
  });
  const [bound] = app.addresses();
  const boundPort = typeof bound === 'object' ? bound.port : port;
  const originOf = (name: string) =>
    new URL(`${certificate ? 'https' : 'http'}://${name}:${boundPort}`).origin;
  const own = isLan || host === 'localhost' ? '127.0.0.1' : host.includes(':') ? `[${host}]` : host;
  const local = [...(isLan ? lanHosts() : []), own, 'localhost'].map(originOf);
  const origins = publicUrl ? [publicUrl] : local;
  context.addresses = { publicUrl: origins[0] ?? originOf(own), origins };
}
