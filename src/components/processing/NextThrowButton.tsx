import { StackActions, useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/ui';

/** Returns to the Analyse tab. */
export function NextThrowButton(buttonProps: Partial<ButtonProps>) {
  const navigation = useNavigation();
  return (
    <Button
      label="Next throw"
      variant="secondary"
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Analyse' }))}
      {...buttonProps}
    />
  );
}
