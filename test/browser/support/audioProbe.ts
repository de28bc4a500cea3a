/** Runs in the page. It logs what sounds, and gives headless Chromium the voice that it lacks. */
export function installAudioProbe() {
  const sounds = (window.sounds = []);
  const mimeTypes = new Map();

  const createObjectURL = URL.createObjectURL;
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    mimeTypes.set(url, blob.type);
    return url;
  };

  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    const sound = {
      kind: mimeTypes.get(this.src),
      rate: this.playbackRate,
      preservesPitch: this.preservesPitch,
      startTime: performance.now(),
      playedSeconds: 0,
    };
    sounds.push(sound);
    this.addEventListener(
      'timeupdate',
      () => (sound.playedSeconds = Math.max(sound.playedSeconds, this.currentTime)),
    );
    return play.call(this);
  };

  speechSynthesis.speak = (utterance) => {
    const sound = { kind: 'speech', text: utterance.text, startTime: performance.now() };
    sounds.push(sound);
    utterance.dispatchEvent(new Event('start'));
    setTimeout(() => {
      sound.endTime = performance.now();
      utterance.dispatchEvent(new Event('end'));
    }, 300);
  };
}

export function readSounds(page) {
  return page.evaluate(() => window.sounds);
}
