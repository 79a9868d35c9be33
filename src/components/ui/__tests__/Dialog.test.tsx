import { fireEvent, render, screen } from '@testing-library/react-native';

import { Dialog } from '../Dialog';

function pressSystemBack(dialogProps) {
  const onClose = jest.fn();
  render(
    <Dialog isVisible title="Delete?" confirmLabel="Delete" onClose={onClose} {...dialogProps} />,
  );
  fireEvent(screen.getByText('Delete?'), 'requestClose');
  return onClose;
}

it('closes on the system back gesture', () => {
  expect(pressSystemBack({ isConfirming: false })).toHaveBeenCalled();
});

it('stays open while its action is in progress', () => {
  expect(pressSystemBack({ isConfirming: true })).not.toHaveBeenCalled();
});
