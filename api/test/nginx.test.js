// The set-up in docs/hosting.md as it stands there, but on loopback and without TLS.
const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { setTimeout: pause } = require('node:timers/promises');
const { freePort } = require('../../scripts/helpers/postgres');
const { connect, dataOf, newRows, signIn, signUp } = require('./client');
const { serve, temporaryFolder } = require('./harness');

const NGINX = ['nginx', '/usr/sbin/nginx'].find((program) => !spawnSync(program, ['-v']).error);

const startNginx = async (upstream) => {
  const [folder, port] = [temporaryFolder(), await freePort()];
  // Started by root, its workers run as nobody.
  fs.chmodSync(folder, 0o755);
  const documented = /```nginx\n([^`]+)```/.exec(fs.readFileSync(path.join(__dirname, '../../docs/hosting.md'), 'utf8'))[1];
  const site = documented
    .replace('443 ssl', `127.0.0.1:${port}`)
    .replace(/ssl_.*/g, '')
    .replace('http://127.0.0.1:4000', upstream);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((use) => `${use}_temp_path ${use};`).join(' ');
  fs.writeFileSync(path.join(folder, 'nginx.conf'), `daemon off; pid nginx.pid; events {} http { access_log off; ${temporary} ${site} }`);

  const child = spawn(NGINX, ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: ['ignore', 'ignore', 'inherit'] });
  const url = `http://127.0.0.1:${port}`;
  const answers = () =>
    connect(url)
      .get('/health')
      .catch(() => false);
  while (child.exitCode === null && !(await answers())) await pause(20);
  return { url, close: () => child.kill() && once(child, 'exit') };
};

(NGINX ? test : test.skip)('behind nginx, a waiting device hears of a large push and pulls it (needs nginx)', async () => {
  const server = await serve({ dataDir: temporaryFolder() }, { trustProxy: 1, limits: { newsWaitMs: 600000 } });
  const nginx = await startNginx(server.url);
  try {
    const phone = await signUp(nginx.url);
    const tablet = await signIn(nginx.url, phone.credentials);
    const news = tablet.get('/sync/news?head=0');
    expect(await Promise.race([news, pause(200, 'waiting')])).toBe('waiting');
    const { head } = dataOf(await phone.push(newRows(200, 9000)));
    expect(dataOf(await news).head).toBe(head);
    expect(await tablet.pullAll()).toHaveLength(200);
  } finally {
    await nginx.close();
  }
});
