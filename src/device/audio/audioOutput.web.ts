import type { AudioOutput, OutputEvent } from './audioOutput.types';

const MIME_TYPES = { mp3: 'audio/mpeg', wav: 'audio/wav' };

/** Uses the audio element directly, because expo-audio leaves its `play()` rejections unhandled. */
export function createAudioOutput(): AudioOutput {
  let currentElement: HTMLAudioElement | undefined;

  function stop(): void {
    if (!currentElement) return;
    const url = currentElement.src;
    currentElement.removeAttribute('src');
    currentElement.load();
    currentElement = undefined;
    URL.revokeObjectURL(url);
  }

  return {
    play({ bytes, format }, rate, listener) {
      stop();
      const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: MIME_TYPES[format] });
      const element = new Audio(URL.createObjectURL(blob));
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
