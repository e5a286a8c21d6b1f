import { AudioContext, AudioManager } from 'react-native-audio-api';

import { createAudioOutput } from './audio';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioManager: { setAudioSessionOptions: jest.fn() },
}));

function createTestOutput() {
  const sources = [];
  const context = {
    state: 'suspended',
    currentTime: 0,
    sampleRate: 48000,
    destination: {},
    resume: jest.fn(async () => void (context.state = 'running')),
    suspend: jest.fn(async () => void (context.state = 'suspended')),
    createBuffer: () => ({
      copyToChannel(samples) {
        this.samples = samples;
      },
    }),
    createBufferSource() {
      sources.push({ connect: jest.fn(), start: jest.fn(), stop: jest.fn() });
      return sources.at(-1);
    },
  };
  jest.mocked(AudioContext).mockImplementation(() => context);
  return { audio: createAudioOutput(), context, sources };
}

async function createRunningOutput() {
  const output = createTestOutput();
  await output.audio.resume();
  return output;
}

beforeEach(() => jest.clearAllMocks());

test('opens no audio stream before the first resume', async () => {
  await createTestOutput().audio.suspend();
  expect(AudioContext).not.toHaveBeenCalled();
});

test('requests mixing with other audio before the first resume', () => {
  createTestOutput();
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith(
    expect.objectContaining({ iosOptions: ['mixWithOthers'] }),
  );
});

test('reuses one context', async () => {
  const { audio } = await createRunningOutput();
  await audio.suspend();
  await audio.resume();
  expect(AudioContext).toHaveBeenCalledTimes(1);
});

test('reads the time from a running context', async () => {
  const { audio, context } = await createRunningOutput();
  context.currentTime = 1.5;
  expect(audio.getCurrentSeconds()).toBe(1.5);
});

test('has no time while the system has interrupted the context', async () => {
  const { audio, context } = await createRunningOutput();
  context.state = 'suspended';
  expect(audio.getCurrentSeconds()).toBeNull();
});

test('starts a connected source at the requested time', async () => {
  const { audio, context, sources } = await createRunningOutput();
  audio.scheduleTone('left', 0.25);
  expect(sources[0].connect).toHaveBeenCalledWith(context.destination);
  expect(sources[0].start).toHaveBeenCalledWith(0.25);
});

test('the two hands have different tones', async () => {
  const { audio, sources } = await createRunningOutput();
  audio.scheduleTone('left', 0.25);
  audio.scheduleTone('right', 0.5);
  expect(sources[0].buffer.samples).not.toEqual(sources[1].buffer.samples);
});

test('cancelTones stops only the tones that have not started', async () => {
  const { audio, context, sources } = await createRunningOutput();
  audio.scheduleTone('left', 0.25);
  audio.scheduleTone('right', 0.5);
  context.currentTime = 0.3;
  audio.cancelTones();
  expect(sources.map(({ stop }) => stop.mock.calls.length)).toEqual([0, 1]);
});

test('a resume waits for a slower suspend before it', async () => {
  const { audio, context } = await createRunningOutput();
  context.suspend.mockImplementationOnce(async () => {
    await new Promise(setImmediate);
    context.state = 'suspended';
  });
  await Promise.all([audio.suspend(), audio.resume()]);
  expect(context.state).toBe('running');
});

test('resumes after a rejected resume', async () => {
  const { audio, context } = createTestOutput();
  context.resume.mockRejectedValueOnce(new Error('Failed to resume audio context.'));
  await expect(audio.resume()).rejects.toThrow('Failed to resume');
  await audio.resume();
  expect(context.state).toBe('running');
});
