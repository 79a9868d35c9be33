import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui';
import { usePlayerViewport } from '@/hooks/usePlayerViewport';
import type { PlaybackController } from '@/lib/playback/PlaybackController';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';

import { ClipPlayer } from './ClipPlayer';
import { FullScreenPlayer } from './FullScreenPlayer';
import { PlayerControls } from './PlayerControls';

interface ThrowPlayerProps {
  analysis: CompletedAnalysis;
  controller: PlaybackController;
}

export function ThrowPlayer(playerProps: ThrowPlayerProps) {
  const viewport = usePlayerViewport(1);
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
        <IconButton
          icon="expand"
          label="Full screen"
          variant="overlay"
          onPress={() => setIsFullScreen(true)}
        />
      </ClipPlayer>
      <PlayerControls controller={playerProps.controller} />
    </View>
  );
}
