import 'reflect-metadata';
import * as x509 from '@peculiar/x509';
import {KeyObject} from 'node:crypto';
import {once} from 'node:events';
import {createSecureServer} from 'node:http2';
import {buffer} from 'node:stream/consumers';

const ADDRESS = '127.0.0.1';

async function selfSignedCertificate() {
  const algorithm = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign']);
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: `CN=${ADDRESS}`,
    keys,
    signingAlgorithm: algorithm,
    extensions: [
      new x509.SubjectAlternativeNameExtension([{type: 'ip', value: ADDRESS}]),
    ],
  });
  return {
    cert: certificate.toString('pem'),
    key: KeyObject.from(keys.privateKey).export({type: 'pkcs8', format: 'pem'}),
  };
}

/** Speaks APNs' protocol on loopback. It takes every push but those it is told to refuse. */
export async function startApnsServer() {
  const {cert, key} = await selfSignedCertificate();
  const received = [];
  const refusals = new Map();

  const server = createSecureServer({cert, key}, async (request, response) => {
    const token = request.url.replace('/3/device/', '');
    const bytes = await buffer(request);
    const {status = 200, reason} = refusals.get(token) ?? {};
    refusals.delete(token);
    received.push({
      token,
      status,
      headers: request.headers,
      size: bytes.length,
      payload: JSON.parse(bytes.toString()),
    });
    response.writeHead(status).end(reason && JSON.stringify({reason}));
  });
  await once(server.listen(0, ADDRESS), 'listening');

  return {
    endpoint: {address: ADDRESS, port: server.address().port, ca: [cert]},
    refuseOnce: (token, status, reason) =>
      refusals.set(token, {status, reason}),
    receivedFor: token => received.filter(push => push.token === token),
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
