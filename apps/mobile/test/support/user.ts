import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, RefreshControl } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { runAndFlush } from './app';
import { PIN } from './seed';

const DIRECTION_CONTROLS = /[\u200e\u200f\u2068\u2069]/g;

/** The open sheet covers the screen, so only its controls can be reached. */
function getReachableArea(): ReturnType<typeof within> {
  return within(screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.root);
}

export function queryControl(name: string, role = 'button'): ReactTestInstance | null {
  return getReachableArea().queryByRole(role, { name });
}

export function getControl(name: string, role = 'button'): ReactTestInstance {
  const control = queryControl(name, role);
  if (!control) throw new Error(`no ${role} has name "${name}"; texts: ${getTexts().join(' | ')}`);
  return control;
}

export function getField(label: string): ReactTestInstance {
  return getReachableArea().getByLabelText(label);
}

/** Every text that a user or a screen reader can reach, in order, without its direction controls. */
export function getTexts(): string[] {
  return screen
    .queryAllByText(/./)
    .map((element) => element.children.join('').replace(DIRECTION_CONTROLS, ''));
}

export function press(name: string, role = 'button'): Promise<void> {
  const control = getControl(name, role);
  return runAndFlush(() => fireEvent.press(control));
}

/** Both presses arrive before the next render. */
export function pressTwice(name: string): Promise<void> {
  const control = getControl(name);
  return runAndFlush(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function enterText(label: string, text: string): Promise<void> {
  const field = getField(label);
  return runAndFlush(() => fireEvent.changeText(field, text));
}

export async function enterPin(pin = PIN): Promise<void> {
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await runAndFlush(() => undefined);
}

export function pullToRefresh(): Promise<void> {
  const { onRefresh } = screen.UNSAFE_getByType(RefreshControl).props;
  return runAndFlush(onRefresh);
}
