import { decodeFile } from '../../../packages/audio/src/decode/decode-file';
import { decodeWhole } from '../../../packages/audio/src/decode/decode-whole';
import { openBlob } from '../../../packages/audio/src/decode/file-bytes';
import { failureOf } from '../../../packages/audio/src/job-error';

let track;

/** Opens files as a browser with no decoders of its own would, and answers as the host's driver does. */
export const decoder = {
  open(bytes) {
    const file = openBlob(new Blob([bytes]));
    const byPlatform = (facts) => decodeWhole(file, facts);
    return decodeFile(file, byPlatform, () => {}).then(
      (decoded) => ({ type: 'opened', track: (track = decoded).info }),
      (error) => ({ type: 'failed', ...failureOf(error) }),
    );
  },
  decoded: async () => new Float32Array(await track.samples.arrayBuffer()),
};
