import '../../../../test/native/modules';
import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, TextInput } from 'react-native';
import { confirm } from '../../stores/overlays';
import { OverlayLayer, Sheet, Stepper, SwitchRow, Text } from '.';
import '../../i18n';

function Stepped({ start, ...props }) {
  const [value, setValue] = useState(start);
  return <Stepper label="Amount" value={value} onChange={setValue} {...props} />;
}

beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.useFakeTimers());

test('holding a stepper key repeats until it is let go, and stops at the limit', () => {
  render(<Stepped start={3} max={100} />);
  const [less, number] = [
    screen.getByLabelText('Decrease Amount'),
    screen.getByLabelText('Amount'),
  ];
  const letTimePass = () => {
    for (let tick = 0; tick < 10; tick++) act(() => jest.advanceTimersByTime(80));
  };

  fireEvent(less, 'longPress');
  letTimePass();
  expect(number).toHaveDisplayValue('0');

  fireEvent(less, 'pressOut');
  fireEvent.changeText(number, '7');
  letTimePass();
  expect(number).toHaveDisplayValue('7');
});

test('a price stays as it was typed, and steps from what it means', () => {
  render(<Stepped start={100} kind="cents" step={100} max={100_000} />);
  const number = screen.getByLabelText('Amount');

  fireEvent.changeText(number, '45,5');
  expect(number).toHaveDisplayValue('45,5');
  fireEvent.press(screen.getByLabelText('Increase Amount'));
  expect(number).toHaveDisplayValue('46.50');
});

test('a question over a sheet needs no second modal, and Back closes them in turn', async () => {
  const onClose = jest.fn();
  render(<></>, { wrapper: OverlayLayer });
  screen.rerender(<Sheet title="Quick adjust" onClose={onClose} />);
  let answer;
  act(() => void (answer = confirm({ title: 'Take down now?', confirmLabel: 'Take down' })));

  const modal = screen.UNSAFE_getByType(Modal);
  expect(within(modal).getByLabelText('Take down now?')).toHaveProp('accessibilityViewIsModal');

  fireEvent(modal, 'requestClose');
  expect(await answer).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
  fireEvent(modal, 'requestClose');
  expect(onClose).toHaveBeenCalled();
});

test('a box takes the focus as it appears on iOS, and once its window is up on Android', () => {
  render(<Stepped start={3} max={100} autoFocus />);
  const { instance, props } = screen.UNSAFE_getByType(TextInput);
  expect(props.autoFocus).toBe(Platform.OS === 'ios');

  act(() => jest.runOnlyPendingTimers());
  expect(instance.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('text at most doubles, is read out when live, and has no fixed line when it may shrink', () => {
  render(
    <Text adjustsFontSizeToFit aria-live="polite">
      1,200
    </Text>,
  );

  const text = screen.getByText('1,200');
  expect(text.props).toMatchObject({ maxFontSizeMultiplier: 2, accessibilityLiveRegion: 'polite' });
  expect(text).toHaveStyle({ lineHeight: undefined });
});

test('a switch has a name that a phone reads out', () => {
  render(<SwitchRow title="Daily digest" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('Daily digest')).toHaveProp('accessibilityLabel', 'Daily digest');
});
