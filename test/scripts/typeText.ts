import { fireEvent, screen } from '@testing-library/react-native';

export function typeText(controls, label: string, text: string) {
  return controls.runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
