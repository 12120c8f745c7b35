<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<link rel="icon" href="data:," />
<style>
  body {
    margin: 0;
  }
</style>
<body></body>
<script type="module">
  // The least that a host does, with the SDK.
  import { initializeWamHost } from './sdk.js';

  const { default: Plugin } = await import(new URLSearchParams(location.search).get('plugin'));
  const RATE = 48_000;
  const groups = new WeakMap();

  async function create(context, state) {
    if (!groups.has(context)) groups.set(context, initializeWamHost(context));
    const [groupId] = await groups.get(context);
    const instance = await Plugin.createInstance(groupId, context, state);
    instance.audioNode.connect(context.destination);
    return instance;
  }

  function play(node, samples, { input = 0, loop = false } = {}) {
    const buffer = new AudioBuffer({ length: samples.length, sampleRate: RATE });
    buffer.copyToChannel(Float32Array.from(samples), 0);
    const source = new AudioBufferSourceNode(node.context, { buffer, loop });
    source.connect(node, 0, input);
    source.start();
  }

  window.context = new AudioContext({ sampleRate: RATE });
  window.keys = [];
  addEventListener('keydown', ({ key }) => keys.push(key));

  window.host = {
    play,
    instances: [],
    nodes: [],
    guis: [],
    meters: [],

    async add(state) {
      const instance = await create(context, state);
      const meter = new AnalyserNode(context, { fftSize: 8192 });
      instance.audioNode.connect(meter);
      host.instances.push(instance);
      host.nodes.push(instance.audioNode);
      host.meters.push(meter);
    },

    async show(index, [width, height]) {
      const gui = (host.guis[index] = await host.instances[index].createGui());
      gui.id = `gui-${index}`;
      Object.assign(gui.style, { width: `${width}px`, height: `${height}px`, float: 'left' });
      document.body.append(gui);
    },

    /** As a pedalboard does: in a scrolling window of limited height, under the host's own bars. */
    async showInWindow() {
      const box = document.body.appendChild(document.createElement('div'));
      box.style.cssText = 'position:absolute;top:20px;width:800px;max-height:80vh;overflow:auto';
      box.id = 'window';
      box.attachShadow({ mode: 'open' }).innerHTML =
        '<header style="height:220px"></header><main style="width:fit-content"></main>';
      box.shadowRoot.lastChild.append(await host.instances[0].createGui());
    },

    hide: (index) => host.instances[index].destroyGui(host.guis[index]),

    listen(index) {
      const samples = new Float32Array(8192);
      host.meters[index].getFloatTimeDomainData(samples);
      return [...samples];
    },

    /** Renders offline through a new instance, as a host's bounce does. */
    async bounce({ state, samples, sidechain, events = [] }) {
      const offline = new OfflineAudioContext(2, samples.length, RATE);
      const { audioNode } = await create(offline, state);
      audioNode.scheduleEvents(...events);
      await audioNode.getState();
      play(audioNode, samples);
      if (sidechain) play(audioNode, sidechain, { input: 1 });
      return [...(await offline.startRendering()).getChannelData(0)];
    },
  };
</script>
