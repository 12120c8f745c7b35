// The edit loop: lints the uncommitted files, and runs the unit tests in their folders.
// Vitest's own --changed would run nearly every test, since most import a package's index.
import { execFileSync, spawnSync } from 'node:child_process';
import { dirname } from 'node:path/posix';

const git = (...args) => execFileSync('git', args, { encoding: 'utf8' }).split('\n');

const files = [
  ...git('diff', '--name-only', '--diff-filter=d', process.argv[2] ?? 'HEAD'),
  ...git('ls-files', '--others', '--exclude-standard'),
].filter((file) => /\.(tsx?|m?js)$/.test(file));

/** A file at the top of a package's source stands for its own test alone. */
const testsNear = (file) =>
  dirname(file).endsWith('/src') ? file.replace(/\w+$/, '') : `${dirname(file)}/`;

const testsOf = (pattern) => files.filter((file) => pattern.test(file)).map(testsNear);

function run(command, paths) {
  if (paths.length === 0) return;
  const quoted = [...new Set(paths)].map((path) => `"${path}"`).join(' ');
  const { status } = spawnSync(`${command} ${quoted}`, { stdio: 'inherit', shell: true });
  if (status !== 0) process.exitCode = 1;
}

if (files.length === 0) console.log('No code has changed. Name a commit to compare with it.');
run('eslint --no-warn-ignored', files);
run('vitest run --passWithNoTests', testsOf(/^(tests|packages\/(core|audio|plugin)\/src)\//));
run('corepack pnpm test:native --passWithNoTests', testsOf(/^packages\/mobile\/src\//));
