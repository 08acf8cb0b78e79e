import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

let nowMs = 0;

function controls() {
  const pressed = [];
  const control = (name, repeats) => (
    <Touchable aria-label={name} repeats={repeats} onPress={() => pressed.push(name)} />
  );
  render(
    <>
      {control('Save')}
      {control('Beneath')}
      {control('Plus', true)}
    </>,
  );
  nowMs += 10_000;
  return pressed;
}

function tap(name, afterMs, pageX = 100) {
  nowMs += afterMs;
  const nativeEvent = { pageX, pageY: 700, timestamp: nowMs };
  fireEvent.press(screen.getByLabelText(name), { nativeEvent, currentTarget: name });
}

test.each([
  ['a double tap counts once', ['Save', 150], ['Save']],
  ['its second tap misses what has come beneath', ['Beneath', 150, 108], ['Save']],
  ['also when that is a stepper', ['Plus', 150], ['Save']],
  ['a quick tap somewhere else counts', ['Beneath', 80, 160], ['Save', 'Beneath']],
  ['a later tap in the same place counts', ['Beneath', 400], ['Save', 'Beneath']],
])('%s', (_name, second, expected) => {
  const pressed = controls();
  tap('Save', 0);
  tap(...second);
  expect(pressed).toEqual(expected);
});

test('a control that repeats takes every tap', () => {
  const pressed = controls();
  for (let taps = 0; taps < 3; taps++) tap('Plus', 100);
  expect(pressed).toHaveLength(3);
});
