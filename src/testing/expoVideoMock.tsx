import { act } from '@testing-library/react-native';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';

/** The part of expo-video's VideoPlayer that the app uses. Tests emit its events. */
export class FakeVideoPlayer {
  currentTime = 0;
  duration = 0;
  playing = false;
  status = 'loading';
  timeUpdateEventInterval = 0;
  private rate = 1;
  private listeners = new Set<{ eventName: string; listener: (payload: unknown) => void }>();

  constructor(public source: unknown = null) {}

  get playbackRate() {
    return this.rate;
  }

  /** As on iOS, assigning a rate starts playback. */
  set playbackRate(rate) {
    this.rate = rate;
    this.play();
  }

  play() {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause() {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }

  addListener(eventName: string, listener: (payload: unknown) => void) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  emit(eventName: string, payload?: unknown) {
    [...this.listeners]
      .filter((entry) => entry.eventName === eventName)
      .forEach((entry) => entry.listener(payload));
  }

  emitStatus(status: string) {
    this.status = status;
    act(() => this.emit('statusChange', { status }));
  }

  emitTimeUpdate(currentTime: number) {
    this.currentTime = currentTime;
    act(() => this.emit('timeUpdate', { currentTime }));
  }
}

const mountedPlayers = new Set<FakeVideoPlayer>();

/** Return the players of the mounted components, in mounting order. */
export function getVideoPlayers() {
  return [...mountedPlayers];
}

export function useVideoPlayer(source: unknown, setUp?: (player: FakeVideoPlayer) => void) {
  const sourceJson = JSON.stringify(source);
  const player = useMemo(() => {
    const createdPlayer = new FakeVideoPlayer(JSON.parse(sourceJson));
    setUp?.(createdPlayer);
    return createdPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- As in expo-video, only a new source creates a player.
  }, [sourceJson]);

  useEffect(() => {
    mountedPlayers.add(player);
    return () => void mountedPlayers.delete(player);
  }, [player]);

  return player;
}

export const VideoView = jest.fn((props) => <View testID="video-view" {...props} />);
