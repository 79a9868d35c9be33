import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ClipCard } from '@/components/capture/ClipCard';
import type { QueueItem } from '@/lib/uploadQueue/types';
import { spacing } from '@/utils/theme';

/** Draws only while this phone has the throw's file. */
export function SavedClipCard({ item }: { item: QueueItem | undefined }) {
  const navigation = useNavigation();
  if (!item?.editedClip) return null;
  return (
    <View style={styles.card}>
      <ClipCard
        editedClip={item.editedClip}
        detail="Saved on this phone"
        actionLabel="Edit"
        onPress={() => navigation.navigate('Setup', { analysisId: item.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
