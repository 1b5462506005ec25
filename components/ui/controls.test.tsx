import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { HoldButton } from '@/components/ui/HoldButton';
import { IconButton } from '@/components/ui/IconButton';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { Slider } from '@/components/ui/Slider';
import { Snackbar } from '@/components/ui/Snackbar';
import { Switch } from '@/components/ui/Switch';
import { TextInputDialog } from '@/components/ui/TextInputDialog';
import { createTestPhone } from '@/test/createTestPhone';
import { renderScreen } from '@/test/renderScreen';

async function renderControl(element) {
  return renderScreen(element, await createTestPhone());
}

test('a busy button ignores a press', async () => {
  const onPress = jest.fn();
  const { pressControl } = await renderControl(<Button label="Buy" isBusy onPress={onPress} />);

  await pressControl('Buy');

  expect(onPress).not.toHaveBeenCalled();
});

describe('a touch that ends without a press, as when it starts a scroll,', () => {
  async function renderButtons() {
    const onPress = jest.fn();
    const controls = await renderControl(
      <>
        <Button label="First" onPress={jest.fn()} />
        <Button label="Second" onPress={onPress} />
      </>,
    );
    return { ...controls, onPress };
  }

  test('is not the first half of a double tap', async () => {
    const { holdControl, pressControl, onPress } = await renderButtons();
    await holdControl('First', 100);

    await holdControl('Second', 100);
    await pressControl('Second');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test("does not block TalkBack's next press", async () => {
    const { holdControl, pressControl, onPress } = await renderButtons();
    await holdControl('First', 100);
    await pressControl('First');
    await holdControl('Second', 1000);

    await pressControl('Second');

    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test('an icon button tells a screen reader about its Pro badge', async () => {
  await renderControl(<IconButton icon="timer" label="Timer" hasProBadge onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Timer, Pro' })).toBeOnTheScreen();
});

test('a switch reports the opposite of its value', async () => {
  const onChange = jest.fn();
  const { pressControl } = await renderControl(<Switch label="Zebra" value onChange={onChange} />);

  await pressControl('Zebra', 'switch');

  expect(onChange).toHaveBeenCalledWith(false);
});

test.each([
  ['increment', 95, 96],
  ['decrement', 95, 94],
  ['increment', 100, 100],
])("a screen reader's %s takes a slider from %i to %i", async (actionName, value, expectedValue) => {
  const onChange = jest.fn();
  await renderControl(
    <Slider label="Zebra" value={value} min={70} max={100} step={1} valueText="" onChange={onChange} />,
  );

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

test.each(['ที่นี่', 'हिन्दी', 'Tiếng Việt'])('text leaves room for the stacked marks of "%s"', async (text) => {
  await renderControl(<AppText>{text}</AppText>);

  expect(screen.getByText(text)).toHaveStyle({ lineHeight: 25.6 });
});

// React Native's Jest preset reports a fontScale of 2.
test('text caps its line height together with its size', async () => {
  await renderControl(<AppText maxFontSizeMultiplier={1.5}>Ready</AppText>);

  expect(screen.getByText('Ready')).toHaveStyle({ fontSize: 24, lineHeight: 36 });
});

test('a snackbar with an action times out after 8 s', async () => {
  const onTimeout = jest.fn();
  const { advanceTime } = await renderControl(
    <Snackbar message="Deleted" action={{ label: 'Undo', onPress: jest.fn() }} onTimeout={onTimeout} />,
  );

  await advanceTime(7_999);
  expect(onTimeout).not.toHaveBeenCalled();
  await advanceTime(1);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

describe('HoldButton', () => {
  async function renderHoldButton() {
    const onHoldComplete = jest.fn();
    const controls = await renderControl(<HoldButton icon="lock" label="Unlock" onHoldComplete={onHoldComplete} />);
    return { ...controls, onHoldComplete, button: screen.getByRole('button', { name: 'Unlock' }) };
  }

  test('completes after 1 s', async () => {
    const { holdControl, onHoldComplete } = await renderHoldButton();

    await holdControl('Unlock', 1000);

    expect(onHoldComplete).toHaveBeenCalledTimes(1);
  });

  test('does not complete when it is released early', async () => {
    const { holdControl, advanceTime, button, onHoldComplete } = await renderHoldButton();
    await holdControl('Unlock', 999);

    fireEvent(button, 'pressOut');
    await advanceTime(1000);

    expect(onHoldComplete).not.toHaveBeenCalled();
  });

  test.each(['accessibilityAction', 'accessibilityTap'])('completes at once on %s', async (eventName) => {
    const { button, onHoldComplete } = await renderHoldButton();

    fireEvent(button, eventName);

    expect(onHoldComplete).toHaveBeenCalledTimes(1);
  });
});

describe('sheets', () => {
  function Menu({ onRename = () => {} }) {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <>
        <AppText>Behind</AppText>
        <ActionSheet
          isOpen={isOpen}
          title="Intro"
          actions={[{ label: 'Rename', onPress: onRename }]}
          onClose={() => setIsOpen(false)}
        />
      </>
    );
  }

  test('an open sheet hides the screen from a screen reader', async () => {
    await renderControl(<Menu />);

    expect(screen.queryByText('Behind')).toBeNull();
  });

  test("an open sheet takes the screen reader's focus", async () => {
    const { advanceTime } = await renderControl(<Menu />);
    AccessibilityInfo.sendAccessibilityEvent.mockClear();

    await advanceTime(250);

    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
  });

  test("Android's Back closes a sheet", async () => {
    const { pressBack } = await renderControl(<Menu />);

    await pressBack();

    expect(screen.getByText('Behind')).toBeOnTheScreen();
  });

  test('a closed sheet unmounts after its animation', async () => {
    const { pressControl, advanceTime } = await renderControl(<Menu />);
    await pressControl('Rename');

    await advanceTime(250);

    expect(screen.queryByText('Rename', { includeHiddenElements: true })).toBeNull();
  });

  test('an action sheet runs the chosen action', async () => {
    const onRename = jest.fn();
    const { pressControl } = await renderControl(<Menu onRename={onRename} />);

    await pressControl('Rename');

    expect(onRename).toHaveBeenCalledTimes(1);
  });

  test('a picker marks the current value', async () => {
    const options = [24, 30].map((fps) => ({ value: fps, label: `${fps} fps` }));
    await renderControl(<PickerSheet isOpen options={options} value={30} onChange={jest.fn()} onClose={jest.fn()} />);

    expect(screen.getByRole('radio', { name: '30 fps' })).toBeChecked();
  });
});

describe('TextInputDialog', () => {
  async function submitText(text) {
    const onSubmit = jest.fn();
    await renderControl(
      <TextInputDialog
        isOpen
        title="Rename"
        label="Title"
        initialValue="Draft"
        getErrorMessage={(title) => (title === '' ? 'Enter a title.' : null)}
        onSubmit={onSubmit}
        onClose={jest.fn()}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Title'), text);
    fireEvent(screen.getByLabelText('Title'), 'submitEditing');
    return onSubmit;
  }

  test('submits valid text', async () => {
    expect(await submitText('Trailer')).toHaveBeenCalledWith('Trailer');
  });

  test('shows the error instead of submitting invalid text', async () => {
    expect(await submitText('')).not.toHaveBeenCalled();
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });
});

test.each([
  [200, 0],
  [1000, 1],
])('a tap on the backdrop %i ms after a sheet opens closes it %i times', async (delayMs, expectedCount) => {
  const onClose = jest.fn();
  const { advanceTime } = await renderControl(<ActionSheet isOpen actions={[]} onClose={onClose} />);
  await advanceTime(delayMs);

  fireEvent.press(screen.getByTestId('modal-backdrop', { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});

test('at 320 dp, a banner with an action and Dismiss gives its message the full width', async () => {
  const dimensions = jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 1 });
  await renderControl(<Banner message="Look" action={{ label: 'Apply', onPress: jest.fn() }} onDismiss={jest.fn()} />);
  dimensions.mockRestore();

  expect(screen.getByRole('alert')).toHaveStyle({ width: '100%' });
});
