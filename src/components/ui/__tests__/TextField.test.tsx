import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '../TextField';

it('announces its error to screen readers', () => {
  render(<TextField label="Name" error="Enter your name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your name.');
});

it('leaves scrolling to the screen when it is multiline', () => {
  render(<TextField label="Note" multiline />);

  expect(screen.getByLabelText('Note')).toHaveProp('scrollEnabled', false);
});
