import { createSecureContext } from 'node:tls';
import { OperatorError, readNamedFile, reasonOf } from '../errors';

export function readCertificate({ certFile, keyFile }: { certFile: string; keyFile: string }) {
  const pair = { cert: readNamedFile(certFile), key: readNamedFile(keyFile) };
  try {
    createSecureContext(pair);
    return pair;
  } catch (error) {
    throw new OperatorError(
      `ARTS_TLS_CERT and ARTS_TLS_KEY must be a PEM certificate and its key (${reasonOf(error)}).`,
    );
  }
}
