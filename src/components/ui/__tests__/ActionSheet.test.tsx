import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui';
import { renderWithProviders } from '@/testing';

function Menu({ onShare }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      isVisible={isVisible}
      title="Throw"
      actions={[{ label: 'Share', onPress: onShare }]}
      onClose={() => setIsVisible(false)}
    />
  );
}

it('closes and runs the chosen action once', () => {
  const onShare = jest.fn();
  renderWithProviders(<Menu onShare={onShare} />);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(screen.queryByText('Throw')).toBeNull();
  expect(onShare).toHaveBeenCalledTimes(1);
});

it('runs no action when it is closed', () => {
  const onShare = jest.fn();
  renderWithProviders(<Menu onShare={onShare} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onShare).not.toHaveBeenCalled();
});
