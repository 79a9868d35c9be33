import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from '../dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const DATE = new Date('2026-05-10T15:42:00Z');

function createPicker(onChange = jest.fn()) {
  return <AndroidDateTimePicker mode="date" value={DATE} onChange={onChange} onClose={jest.fn()} />;
}

describe('the Android dialog', () => {
  it('is not reopened by a render', () => {
    render(createPicker());

    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports the chosen date', () => {
    const onChange = jest.fn();
    render(createPicker(onChange));

    jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0].onValueChange({}, DATE);

    expect(onChange).toHaveBeenCalledWith(DATE);
  });

  it('is dismissed when the picker unmounts', () => {
    render(createPicker());

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
