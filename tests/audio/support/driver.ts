import { setTimeout } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { defaultState } from '../../../packages/core/src';
import { decode } from './ffmpeg';

const PATIENCE = { timeout: 60_000, intervals: [10, 20, 50] };

/** Plays the app's part: it drives a host by strings alone, and keeps all that comes back. */
export class Driver {
  events = [];
  /** What has left the worklet, by channel. */
  output = [[], []];
  sampleRate = 0;
  bytesRead = 0;
  #post;
  #files = new Map();
  #waiting = new Map();
  #lastId = 0;
  /** Where each recorded batch starts in `output`, and when the worklet finished it. */
  #batches = [];

  constructor(post) {
    this.#post = post;
  }

  send(...commands) {
    for (const command of commands) this.#post(JSON.stringify(command));
  }

  receive(text) {
    const event = JSON.parse(text);
    const { type, id } = event;
    if (type === 'recorded') {
      this.#batches.push({ start: this.output[0].length, endedAtMs: event.endedAtMs });
      const samples = new Float32Array(new Uint8Array(Buffer.from(event.base64, 'base64')).buffer);
      return samples.forEach((sample, i) => this.output[i % 2].push(sample));
    }
    if (type === 'readChunk') {
      const { offsetBytes, lengthBytes } = event;
      const bytes = this.#files.get(id).subarray(offsetBytes, offsetBytes + lengthBytes);
      this.bytesRead += lengthBytes;
      return this.send({ type: 'chunk', id, base64: bytes.toString('base64') });
    }
    if (type === 'writeChunk') {
      this.#files.get(id).push(Buffer.from(event.base64, 'base64'));
      return this.send({ type: 'chunkWritten', id });
    }
    if (type === 'ready') this.sampleRate = event.sampleRate;
    this.events.push(event);
    if (type === 'crashed') this.#waiting.forEach((end) => end(event));
    if (['opened', 'detected', 'exported', 'failed'].includes(type)) this.#waiting.get(id)(event);
  }

  /** Resolves with the job's last event. The promise also has the job's `id`. */
  job(command, file?) {
    const id = ++this.#lastId;
    this.#files.set(id, file);
    const end = new Promise((resolve) => this.#waiting.set(id, resolve));
    this.send({ ...command, id });
    return Object.assign(
      end.finally(() => this.#files.delete(id)),
      { id },
    );
  }

  open(bytes, role = 'main', sizeBytes = bytes.length) {
    return this.job({ type: 'open', role, source: { kind: 'chunks', sizeBytes } }, bytes);
  }

  openDemo() {
    return this.job({ type: 'open', role: 'main', source: { kind: 'demo' } });
  }

  async export(options = {}) {
    const chunks = [];
    const end = await this.job({ type: 'export', delivery: 'chunks', ...options }, chunks);
    const file = Buffer.concat(chunks);
    expect(end).toMatchObject({ type: 'exported', sizeBytes: file.length });
    return file;
  }

  /** The open track's samples, interleaved: an export with nothing in its way. */
  async decoded() {
    this.setState({ ...defaultState(), bypass: true });
    return decode(await this.export());
  }

  setState(state, seenSerial = 0) {
    this.send({ type: 'state', state, seenSerial });
  }

  all(type) {
    return this.events.filter((event) => event.type === type);
  }

  last(type) {
    return this.events.findLast((event) => event.type === type);
  }

  until(condition) {
    return expect.poll(() => Boolean(condition()), PATIENCE).toBe(true);
  }

  /** Sends commands, and waits for the next event of a type. */
  async next(type, ...commands) {
    const seen = this.all(type).length;
    this.send(...commands);
    await this.until(() => this.all(type).length > seen);
    return this.all(type)[seen];
  }

  /** The next stretch of the worklet's output, timed by the audio clock. */
  async listen(seconds) {
    // On a busy machine, older sound may still be on its way here.
    const nowMs = Date.now();
    const firstBatch = () => this.#batches.find(({ endedAtMs }) => endedAtMs >= nowMs);
    await this.until(firstBatch);
    const { start } = firstBatch();
    const end = start + Math.round(seconds * this.sampleRate);
    await this.until(() => this.output[0].length >= end);
    return this.output.map((samples) => samples.slice(start, end));
  }

  /** Plays from the start to the end, and gives the output from its first sound on. */
  async playThrough() {
    // On a busy machine the stream worker needs a head start, or the sound has a gap.
    await setTimeout(700);
    const from = this.output[0].length;
    await this.next('stopped', { type: 'play' });
    await this.listen(0.3);
    const start = this.output[0].findIndex((sample, i) => i >= from && Math.abs(sample) > 1e-3);
    return this.output.map((samples) => samples.slice(start));
  }
}
