/**
 * Runs in the page before its own script. It gives it the web view's `postMessage`, and reports the
 * worklet's output as `recorded` events. `hostContext` and `hostStream` let a test cut the devices.
 */
function installBridge(record) {
  window.ReactNativeWebView = { postMessage: (text) => void window.toApp(text) };

  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) =>
    (window.hostStream = await getUserMedia(constraints));
  if (!record || !window.AudioWorkletNode) return;

  const recorder = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    batch = new Float32Array(8192);
    filled = 0;
    process([[left, right]]) {
      for (let i = 0; i < 128; i++, this.filled += 2) {
        this.batch[this.filled] = left ? left[i] : 0;
        this.batch[this.filled + 1] = right ? right[i] : 0;
      }
      this.filled %= this.batch.length;
      if (this.filled === 0) this.port.postMessage({ batch: this.batch, endedAtMs: Date.now() });
      return true;
    }
  })`;
  const { addModule } = AudioWorklet.prototype;
  AudioWorklet.prototype.addModule = async function (url) {
    await addModule.call(
      this,
      URL.createObjectURL(new Blob([recorder], { type: 'text/javascript' })),
    );
    return addModule.call(this, url);
  };

  const { connect } = AudioNode.prototype;
  AudioWorkletNode.prototype.connect = function (target) {
    window.hostContext = this.context;
    const tap = new AudioWorkletNode(this.context, 'recorder');
    tap.port.onmessage = ({ data: { batch, endedAtMs } }) => {
      const base64 = btoa(String.fromCharCode(...new Uint8Array(batch.buffer)));
      window.toApp(JSON.stringify({ type: 'recorded', base64, endedAtMs }));
    };
    connect.call(this, tap);
    connect.call(tap, target);
    return connect.call(this, target);
  };
}

export const bridgeScript = (record) => `(${installBridge})(${record});`;
