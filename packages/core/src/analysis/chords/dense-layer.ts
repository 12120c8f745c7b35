/** Maps rows of inputs to rows of outputs. The number of rows must be a multiple of four. */
export type DenseLayer = (input: Float64Array, output: Float64Array) => void;

/** Each of `fitted` gives one output: its weights and then its bias, in thousandths. */
export function createDenseLayer(fitted: number[][]): DenseLayer {
  const weights = Float64Array.from(fitted.flat(), (weight) => weight / 1000);
  return (input, output) => multiply(weights, fitted[0].length - 1, fitted.length, input, output);
}

/** Works on four rows and two outputs at once, so that each number read is used several times. */
function multiply(
  weights: Float64Array,
  inputs: number,
  outputs: number,
  input: Float64Array,
  output: Float64Array,
): void {
  for (let row = 0; row * inputs < input.length; row += 4) {
    for (let a = 0; a < outputs; a += 2) {
      const b = Math.min(a + 1, outputs - 1);
      const atA = a * (inputs + 1);
      const atB = b * (inputs + 1);
      const at0 = row * inputs,
        at1 = at0 + inputs,
        at2 = at1 + inputs,
        at3 = at2 + inputs;
      let a0 = weights[atA + inputs],
        a1 = a0,
        a2 = a0,
        a3 = a0;
      let b0 = weights[atB + inputs],
        b1 = b0,
        b2 = b0,
        b3 = b0;
      for (let i = 0; i < inputs; i++) {
        const weightA = weights[(atA + i) | 0];
        const weightB = weights[(atB + i) | 0];
        const x0 = input[(at0 + i) | 0];
        const x1 = input[(at1 + i) | 0];
        const x2 = input[(at2 + i) | 0];
        const x3 = input[(at3 + i) | 0];
        a0 += weightA * x0;
        a1 += weightA * x1;
        a2 += weightA * x2;
        a3 += weightA * x3;
        b0 += weightB * x0;
        b1 += weightB * x1;
        b2 += weightB * x2;
        b3 += weightB * x3;
      }
      const to = row * outputs;
      output[to + a] = a0;
      output[to + b] = b0;
      output[to + outputs + a] = a1;
      output[to + outputs + b] = b1;
      output[to + 2 * outputs + a] = a2;
      output[to + 2 * outputs + b] = b2;
      output[to + 3 * outputs + a] = a3;
      output[to + 3 * outputs + b] = b3;
    }
  }
}
