/** The localStorage values, each under the key `dev.<name>`, that change a stand-in's outcome. */
interface Switches {
  camera: 'denied' | 'unavailable' | 'failing';
  cameraClipUrl: string;
  recordingDurationSec: string;
  gallery: 'denied' | 'importing' | 'failing';
  upload: 'stalled';
}

/** Each log is a JSON array in localStorage, under the key `dev.<name>`. */
type LogName = 'spokenTexts' | 'shares' | 'deviceEvents';

export function readSwitch<Name extends keyof Switches>(name: Name): Switches[Name] | null {
  return localStorage.getItem(`dev.${name}`) as Switches[Name] | null;
}

const MAX_LOG_LENGTH = 100;

export function appendToLog(name: LogName, entry: unknown): void {
  const key = `dev.${name}`;
  const entries: unknown[] = JSON.parse(localStorage.getItem(key) ?? '[]');
  localStorage.setItem(key, JSON.stringify([...entries, entry].slice(-MAX_LOG_LENGTH)));
}
