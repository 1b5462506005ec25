import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view one control that a screen reader steps up and down, as the alternative to dragging it. */
export function createAdjustableProps(
  label: string,
  valueText: string,
  onStep: (stepCount: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // `role="slider"` gives no adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
