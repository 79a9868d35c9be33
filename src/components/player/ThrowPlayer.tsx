import { useState } from 'react';
import { View } from 'react-native';

import { usePlaybackValue } from '@/hooks/usePlaybackValue';
import { usePlayerViewport } from '@/hooks/usePlayerViewport';
import type { PlaybackController } from '@/lib/playback/PlaybackController';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';

import { ClipPlayer } from './ClipPlayer';
import { FullScreenButton } from './FullScreenButton';
import { FullScreenPlayer } from './FullScreenPlayer';
import { PlayerControls } from './PlayerControls';

interface ThrowPlayerProps {
  analysis: CompletedAnalysis;
  controller: PlaybackController;
}

export function ThrowPlayer(playerProps: ThrowPlayerProps) {
  const viewport = usePlayerViewport(1);
  const isReady = usePlaybackValue(playerProps.controller, 'isReady');
  const [isFullScreen, setIsFullScreen] = useState(false);

  if (isFullScreen) {
    return (
      <View style={viewport}>
        <FullScreenPlayer {...playerProps} onClose={() => setIsFullScreen(false)} />
      </View>
    );
  }
  return (
    <View>
      <ClipPlayer {...playerProps} viewport={viewport}>
        {isReady && <FullScreenButton isFullScreen={false} onPress={() => setIsFullScreen(true)} />}
      </ClipPlayer>
      <PlayerControls controller={playerProps.controller} />
    </View>
  );
}
