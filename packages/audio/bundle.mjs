import { build } from 'esbuild';

/** Returns a function that bundles `src/<entry>.ts` of a package into one text. */
export const bundler = (root) => async (entry, options) => {
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: [`src/${entry}.ts`],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16', 'chrome100'],
    write: false,
    ...options,
  });
  return outputFiles[0].text;
};

/** Escapes what would end the element early, or keep it from ending. */
export const inlineScript = (code) =>
  `<script>${code.replace(/<(!--|\/script)/gi, '\\x3C$1')}</script>`;
