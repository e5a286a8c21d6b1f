import { AudioContext, AudioManager } from 'react-native-audio-api';
import type { AudioBuffer, AudioBufferSourceNode } from 'react-native-audio-api';

import type { Hand } from '@/domain/siteswap';
import type { AudioOutput } from '@/services/audio';

import { synthesizeTone } from './tone-synthesis';

/** E5 and A5: consonant when both hands throw, and high enough for a phone speaker. */
const TONE_FREQUENCIES_HZ: Record<Hand, number> = { left: 659.26, right: 880 };

interface AudioGraph {
  context: AudioContext;
  toneBuffers: Record<Hand, AudioBuffer>;
}

interface QueuedTone {
  source: AudioBufferSourceNode;
  startSeconds: number;
}

function createToneBuffer(context: AudioContext, hand: Hand): AudioBuffer {
  const samples = synthesizeTone(TONE_FREQUENCIES_HZ[hand], context.sampleRate);
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.copyToChannel(samples, 0);
  return buffer;
}

function createAudioGraph(): AudioGraph {
  const context = new AudioContext();
  const left = createToneBuffer(context, 'left');
  const right = createToneBuffer(context, 'right');
  return { context, toneBuffers: { left, right } };
}

/** Opens no audio stream until the first `resume`. */
export function createAudioOutput(): AudioOutput {
  // The native call is asynchronous, and a session activated before it completes stops other audio.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
  });
  let graph: AudioGraph | null = null;
  let queuedTones: QueuedTone[] = [];
  let lastTransition = Promise.resolve();

  /** The library runs `resume` and `suspend` on a thread pool, which may reorder them. */
  function enqueueTransition(transition: () => Promise<void> | undefined): Promise<void> {
    const result = lastTransition.then(transition);
    lastTransition = result.catch(() => undefined);
    return result;
  }

  function listUnstartedTones({ context }: AudioGraph): QueuedTone[] {
    const { currentTime } = context;
    return queuedTones.filter(({ startSeconds }) => startSeconds > currentTime);
  }

  return {
    resume() {
      return enqueueTransition(() => {
        graph ??= createAudioGraph();
        return graph.context.resume();
      });
    },
    suspend() {
      return enqueueTransition(() => graph?.context.suspend()).catch(() => undefined);
    },
    getCurrentSeconds() {
      return graph?.context.state === 'running' ? graph.context.currentTime : null;
    },
    scheduleTone(hand, startSeconds) {
      if (!graph) return;
      const source = graph.context.createBufferSource();
      source.buffer = graph.toneBuffers[hand];
      source.connect(graph.context.destination);
      source.start(startSeconds);
      queuedTones = [...listUnstartedTones(graph), { source, startSeconds }];
    },
    cancelTones() {
      if (!graph) return;
      for (const { source } of listUnstartedTones(graph)) source.stop();
      queuedTones = [];
    },
  };
}
