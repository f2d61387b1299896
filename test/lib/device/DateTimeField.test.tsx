import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeField } from '../../../src/lib/device/DateTimeField';

const INITIAL_DATE = new Date(2027, 2, 14);
const CHOSEN_DATE = new Date(2027, 2, 15);

function renderField(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
  render(
    <DateTimeField
      mode="date"
      label="Day"
      colorScheme="light"
      value={INITIAL_DATE}
      {...callbacks}
    />,
  );
  return callbacks;
}

afterEach(() => jest.restoreAllMocks());

it('reports the initial date and each change on iOS', () => {
  const { onChange } = renderField('ios');

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, CHOSEN_DATE);

  expect(onChange.mock.calls).toEqual([[INITIAL_DATE], [CHOSEN_DATE]]);
});

it('reports only the confirmed date on Android, and then closes', () => {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const { onChange, onClose } = renderField('android');

  const nativeEvent = { timestamp: CHOSEN_DATE.getTime(), utcOffset: 0 };
  openDialog.mock.calls[0][0].onValueChange?.({ nativeEvent }, CHOSEN_DATE);

  expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
  expect(onClose).toHaveBeenCalledTimes(1);
});
