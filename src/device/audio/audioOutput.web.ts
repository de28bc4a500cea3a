import type { AudioOutput, OutputEvent, Sound } from './audioOutput.types';

const MIME_TYPES = { mp3: 'audio/mpeg', wav: 'audio/wav' };

function createElement({ bytes, format }: Sound): HTMLAudioElement {
  const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: MIME_TYPES[format] });
  return new Audio(URL.createObjectURL(blob));
}

function releaseElement(element: HTMLAudioElement): void {
  const url = element.src;
  element.removeAttribute('src');
  element.load();
  URL.revokeObjectURL(url);
}

/** Uses the audio element directly, because expo-audio leaves its `play()` rejections unhandled. */
export function createAudioOutput(): AudioOutput {
  let currentElement: HTMLAudioElement | undefined;
  let prepared: { sound: Sound; element: HTMLAudioElement } | undefined;

  function prepare(sound: Sound): HTMLAudioElement {
    if (prepared?.sound === sound) return prepared.element;
    if (prepared) releaseElement(prepared.element);
    prepared = { sound, element: createElement(sound) };
    return prepared.element;
  }

  function stop(): void {
    const element = currentElement;
    currentElement = undefined;
    if (element) releaseElement(element);
  }

  return {
    prepare,
    play(sound, rate, listener) {
      stop();
      const element = prepare(sound);
      prepared = undefined;
      const emitEvent = (event: OutputEvent) => {
        if (currentElement === element) listener(event);
      };
      currentElement = element;
      element.playbackRate = rate;
      element.preservesPitch = true;
      element.onended = () => emitEvent('finished');
      element.onerror = () => emitEvent('failed');
      element.onpause = () => {
        if (element.ended) return;
        element.onplay = () => emitEvent('resumed');
        emitEvent('paused');
      };
      element.play().catch((error: DOMException) => {
        // AbortError means that pause() came first.
        if (error.name !== 'AbortError') emitEvent('failed');
      });
    },
    pause: () => currentElement?.pause(),
    stop,
    // A browser plays from memory.
    deleteScratchFiles() {},
    getProgress: () =>
      currentElement?.duration ? currentElement.currentTime / currentElement.duration : 0,
    setNowPlaying(nowPlaying) {
      navigator.mediaSession.metadata = nowPlaying && new MediaMetadata(nowPlaying);
    },
  };
}
