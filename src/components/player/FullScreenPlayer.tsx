import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { DarkTheme, useTheme } from '@/contexts/ThemeContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { PlaybackController } from '@/lib/playback/PlaybackController';
import type { CompletedAnalysis } from '@/lib/result/completedAnalysis';

import { ClipPlayer } from './ClipPlayer';
import { FullScreenButton } from './FullScreenButton';
import { PlayerControls } from './PlayerControls';

interface FullScreenPlayerProps {
  analysis: CompletedAnalysis;
  controller: PlaybackController;
  onClose: () => void;
}

/** The system's full-screen player cannot show the skeleton, so this is a modal of our own. */
export function FullScreenPlayer({ analysis, controller, onClose }: FullScreenPlayerProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [viewport, onLayout] = useLayoutSize();

  // On Android, a modal has the orientation of the screen under it.
  useEffect(() => {
    navigation.setOptions({ orientation: 'all' });
    return () => navigation.setOptions({ orientation: 'portrait_up' });
  }, [navigation]);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.videoBackground }]}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.fill}>
            <DarkTheme>
              <View onLayout={onLayout} style={styles.fill}>
                <ClipPlayer analysis={analysis} controller={controller} viewport={viewport}>
                  <FullScreenButton isFullScreen onPress={onClose} />
                </ClipPlayer>
              </View>
              <PlayerControls
                controller={controller}
                isSingleRow={viewport.width > viewport.height}
              />
            </DarkTheme>
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
