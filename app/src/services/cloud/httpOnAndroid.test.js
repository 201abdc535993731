const REPLY = JSON.stringify({ ok: true, data: { text: 'Transcript. '.repeat(1000) } });

/** React Native's on Android, where the progress of a text reply always has the `loaded` that it started with. */
global.XMLHttpRequest = class extends EventTarget {
  onloadend = null;
  open() {}
  getAllResponseHeaders() {}
  send() {
    for (const length of [8192, REPLY.length]) {
      this.response = this.responseText = REPLY.slice(0, length);
      this.dispatchEvent(Object.assign(new Event('progress'), { loaded: -1 }));
    }
    this.status = 200;
    this.onloadend();
  }
};

// axios looks for the class as it loads.
const { request } = require('./http');

test('a download tells of its progress on Android', async () => {
  const onMoved = jest.fn();
  await request({ server: 'http://localhost', onMoved }, 'get', '/sync/pull');
  expect(onMoved.mock.calls.flat().filter(Boolean)).toEqual([8192, REPLY.length - 8192]);
});
