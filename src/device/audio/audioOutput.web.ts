import type { AudioOutput, OutputEvent } from './audioOutput.types';

const MIME_TYPES = { mp3: 'audio/mpeg', wav: 'audio/wav' };

/** Uses the audio element directly, because expo-audio leaves its `play()` rejections unhandled. */
export function createAudioOutput(): AudioOutput {
  let current: { element: HTMLAudioElement; emitEvent(event: OutputEvent): void } | undefined;

  function stop(): void {
    const element = current?.element;
    current = undefined;
    if (!element) return;
    const url = element.src;
    element.removeAttribute('src');
    element.load();
    URL.revokeObjectURL(url);
  }

  function resume(): void {
    const emitEvent = current?.emitEvent;
    current?.element.play().catch((error: DOMException) => {
      // AbortError means that pause() came first.
      if (error.name !== 'AbortError') emitEvent?.('failed');
    });
  }

  return {
    play({ bytes, format }, rate, listener) {
      stop();
      const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: MIME_TYPES[format] });
      const element = new Audio(URL.createObjectURL(blob));
      const emitEvent = (event: OutputEvent) => {
        if (current?.element === element) listener(event);
      };
      element.playbackRate = rate;
      element.preservesPitch = true;
      element.onended = () => emitEvent('finished');
      element.onerror = () => emitEvent('failed');
      element.onpause = () => {
        if (element.ended) return;
        element.onplay = () => emitEvent('resumed');
        emitEvent('paused');
      };
      current = { element, emitEvent };
      resume();
    },
    pause: () => current?.element.pause(),
    resume,
    stop,
    getProgress: () =>
      current?.element.duration ? current.element.currentTime / current.element.duration : 0,
    setNowPlaying(nowPlaying) {
      navigator.mediaSession.metadata = nowPlaying && new MediaMetadata(nowPlaying);
    },
  };
}
