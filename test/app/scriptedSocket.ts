/** A stand-in for the socket port, whose server side a test plays. */
export function createScriptedSocket() {
  const connections = [];

  function openSocket(url, listeners) {
    const connection = {
      url,
      sent: [],
      closed: false,
      emit: (...frames) =>
        frames.forEach(frame => listeners.onMessage(JSON.stringify(frame))),
      /** Opens, and answers the `auth` frame. */
      accept() {
        listeners.onOpen();
        connection.emit({type: 'ready'});
      },
      drop: (code = 1006) => listeners.onClose(code),
    };
    connections.push(connection);
    return {
      send: text => connection.sent.push(JSON.parse(text)),
      close() {
        connection.closed = true;
      },
    };
  }

  return {openSocket, connections, latest: () => connections.at(-1)};
}
