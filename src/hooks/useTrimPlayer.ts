import { useNavigation } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { TrimRange } from '@/lib/clips/types';
import { mutePlayer, seekPlayer } from '@/lib/playback/playerCommands';

const TIME_UPDATE_INTERVAL_SEC = 0.05;
/** A player can report the time of the frame just before the one that it was asked for. */
const SEEK_TOLERANCE_SEC = 0.1;

interface TrimPlayer {
  player: VideoPlayer;
  playheadSec: SharedValue<number>;
  showFrame: (timeSec: number) => void;
}

function configurePlayer(player: VideoPlayer, startSec: number): void {
  mutePlayer(player);
  seekPlayer(player, startSec);
  player.loop = true;
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
}

/** Returns a player that loops inside the trim range. */
export function useTrimPlayer(uri: string, { startSec, endSec }: TrimRange): TrimPlayer {
  const navigation = useNavigation();
  const player = useVideoPlayer(uri, (newPlayer) => configurePlayer(newPlayer, startSec));
  const playheadSec = useSharedValue(startSec);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!player.playing) return;
    if (currentTime >= endSec || currentTime < startSec - SEEK_TOLERANCE_SEC) {
      seekPlayer(player, startSec);
    } else {
      playheadSec.set(currentTime);
    }
  });

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);

  function showFrame(timeSec: number): void {
    player.pause();
    seekPlayer(player, timeSec);
    playheadSec.set(timeSec);
  }

  return { player, playheadSec, showFrame };
}
