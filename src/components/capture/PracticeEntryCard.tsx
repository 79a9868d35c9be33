import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, IconBadge } from '@/components/ui';
import { spacing } from '@/utils/theme';

export function PracticeEntryCard() {
  const navigation = useNavigation();
  return (
    <Card
      label="Hands-free practice"
      onPress={() => navigation.navigate('PracticeSetup')}
      style={styles.card}
    >
      <IconBadge icon="volume-high" />
      <View style={styles.text}>
        <AppText variant="bodyStrong">Hands-free practice</AppText>
        <AppText variant="detail" color="onSurfaceVariant">
          Prop up the phone and hear your fix
        </AppText>
      </View>
      <Icon name="chevron-forward" color="onSurfaceVariant" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
