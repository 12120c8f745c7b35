/** A maximally flat half-band low-pass: the taps at 1, 3, 5 and 7 samples from its centre of 1/2. */
const TAPS = [1225, -245, 49, -5].map((tap) => tap / 4096);
const REACH = 7;

/** Halves the sample rate of one channel. */
export class Decimator {
  private unread = new Float32Array(2 * REACH);

  process(block: Float32Array): Float32Array {
    const input = new Float32Array(this.unread.length + block.length);
    input.set(this.unread);
    input.set(block, this.unread.length);

    const output = new Float32Array(Math.ceil(input.length / 2) - REACH);
    for (let i = 0; i < output.length; i++) {
      const centre = 2 * i + REACH;
      let sum = input[centre] / 2;
      for (let tap = 0; tap < TAPS.length; tap++) {
        sum += TAPS[tap] * (input[centre - 2 * tap - 1] + input[centre + 2 * tap + 1]);
      }
      output[i] = sum;
    }
    this.unread = input.subarray(2 * output.length);
    return output;
  }
}
