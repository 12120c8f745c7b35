// The build bundles each thread's code and puts it here as text, so the host loads no other file.
declare const BUNDLED_SCRIPTS: Record<'worklet' | 'stream' | 'job', string>;

const urls: Partial<typeof BUNDLED_SCRIPTS> = {};

export const scriptUrl = (name: keyof typeof BUNDLED_SCRIPTS): string =>
  (urls[name] ??= URL.createObjectURL(
    new Blob([BUNDLED_SCRIPTS[name]], { type: 'text/javascript' }),
  ));
