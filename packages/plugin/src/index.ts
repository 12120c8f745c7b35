import { scriptUrl } from '@musical-eq/audio/parts';
import { WamNode, WebAudioModule } from '@webaudiomodules/sdk';
import { createEditorFrame } from './editor-frame';
import { EqualizerNode } from './node';

const loadedWorklets = new WeakMap<BaseAudioContext, Promise<void>>();
let instanceCount = 0;

async function loadWorklet(context: BaseAudioContext) {
  await WamNode.addModules(context, DESCRIPTOR.identifier);
  await context.audioWorklet.addModule(scriptUrl('worklet'));
}

/** The equalizer as a Web Audio Module. Its state is a `PluginState`. */
export default class MusicalEqualizer extends WebAudioModule<EqualizerNode> {
  constructor(groupId: string, context: BaseAudioContext) {
    super(groupId, context);
    Object.assign(this._descriptor, DESCRIPTOR);
    // The SDK's id is a time, which two instances of one project can share.
    Object.defineProperty(this, 'instanceId', { value: `${this.instanceId}-${++instanceCount}` });
  }

  override async initialize(state?: unknown) {
    await super.initialize(state);
    // Some hosts give every new module an empty object.
    if (state && Object.keys(state).length > 0) await this.audioNode.setState(state);
    return this;
  }

  override async createAudioNode() {
    const context = this.audioContext;
    if (!loadedWorklets.has(context)) loadedWorklets.set(context, loadWorklet(context));
    await loadedWorklets.get(context);
    const node = new EqualizerNode(this);
    await node._initialize();
    return node;
  }

  override async createGui() {
    const { default: html } = await import('./editor.js');
    return createEditorFrame(html, this.name, this.audioNode.instance);
  }

  override destroyGui(gui: Element) {
    gui.remove();
  }
}
