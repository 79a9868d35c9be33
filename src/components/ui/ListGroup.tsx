import { Children, Fragment, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/utils/theme';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its children. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
});
