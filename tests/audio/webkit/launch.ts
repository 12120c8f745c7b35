import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { AUDIO_PAGE_HTML } from '../../../packages/audio/dist/page.js';
import { PAGE_BASE_URL } from '../../../packages/audio/src/messages';
import { bridgeScript } from '../support/bridge';
import { Driver } from '../support/driver';

/** The most memory that the page's process has held, which is a descendant of the web view's. */
function pageMemoryMb(pid) {
  const read = (file) => readFileSync(`/proc/${pid}/${file}`, 'utf8');
  if (read('comm').startsWith('WebKitWeb')) return /VmHWM:\s+(\d+)/.exec(read('status'))[1] / 1024;
  return Math.max(0, ...(read(`task/${pid}/children`).match(/\d+/g) ?? []).map(pageMemoryMb));
}

/** Runs `use` with the phones' audio page in WebKitGTK, which plays into a sound server of its own. */
export async function withWebKit(use) {
  const home = mkdtempSync(join(tmpdir(), 'webkit-'));
  const socket = join(home, 'sound');
  const env = {
    ...process.env,
    HOME: home,
    XDG_RUNTIME_DIR: home,
    PULSE_SERVER: `unix:${socket}`,
    NO_AT_BRIDGE: '1',
    WEBKIT_DISABLE_COMPOSITING_MODE: '1',
  };
  const modules = [
    'module-null-sink',
    `module-native-protocol-unix socket=${socket} auth-anonymous=1`,
  ];
  const serverArgs = ['-n', '--exit-idle-time=-1', ...modules.map((module) => `--load=${module}`)];
  const server = spawn('pulseaudio', serverArgs, { env, stdio: 'ignore' });
  const view = spawn('/usr/bin/python3', [join(import.meta.dirname, 'web-view.py')], {
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exits = Promise.all([once(server, 'exit'), once(view, 'exit')]);

  const post = (text) => view.stdin.writable && view.stdin.write(`${text}\n`);
  const driver = new Driver(post);
  driver.peakMemoryMb = () => pageMemoryMb(view.pid);
  createInterface({ input: view.stdout }).on('line', (line) => driver.receive(line));
  try {
    await driver.until(() => existsSync(socket));
    post(
      JSON.stringify({ html: AUDIO_PAGE_HTML, baseUrl: PAGE_BASE_URL, script: bridgeScript(true) }),
    );
    await driver.until(() => driver.events.length > 0);
    await use(driver);
  } finally {
    view.stdin.end();
    server.kill();
    await exits;
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  }
}
