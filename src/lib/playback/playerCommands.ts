import type { VideoPlayer } from 'expo-video';

/** Silence `player` without interrupting the music of another app. */
export function mutePlayer(player: VideoPlayer): void {
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}

export function seekPlayer(player: VideoPlayer, positionSec: number): void {
  player.currentTime = positionSec;
}
