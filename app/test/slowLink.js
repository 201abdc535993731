const { once } = require('events');
const net = require('net');
const { Transform, pipeline } = require('stream');
const { setTimeout: sleep } = require('timers/promises');

const PIECE_MS = 20;

/** A proxy on loopback to the server at `url`, as slow as `bytesASecond` and `roundTripMs` say. While `link.stalled`, nothing passes. */
const openSlowLink = async (url, { bytesASecond, roundTripMs = 0 }) => {
  const sockets = new Set();
  const pieceBytes = Math.ceil((bytesASecond * PIECE_MS) / 1000);

  const throttle = () => {
    let lastAt = 0;
    return new Transform({
      async transform(bytes, _, done) {
        if (Date.now() - lastAt > 2 * PIECE_MS) await sleep(roundTripMs / 2);
        for (let at = 0; at < bytes.length && !link.stalled; at += pieceBytes) {
          const piece = bytes.subarray(at, at + pieceBytes);
          await sleep((1000 * piece.length) / bytesASecond);
          this.push(piece);
        }
        lastAt = Date.now();
        done();
      },
    });
  };

  const proxy = net.createServer((near) => {
    const far = net.connect(Number(new URL(url).port), '127.0.0.1');
    sockets.add(near).add(far);
    pipeline(near, throttle(), far, () => {});
    pipeline(far, throttle(), near, () => {});
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const link = {
    url: `http://127.0.0.1:${proxy.address().port}`,
    stalled: false,
    close: () => {
      sockets.forEach((socket) => socket.destroy());
      return once(proxy.close(), 'close');
    },
  };
  return link;
};

module.exports = { openSlowLink };
