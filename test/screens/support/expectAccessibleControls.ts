import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function getTextContent(element: ReactTestInstance | string): string {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

function isControl({ type, props }: ReactTestInstance): boolean {
  if (typeof type !== 'string' || props.accessible === false) return false;
  // Pressable gives its host view an onClick handler; a pressable Text keeps onPress.
  return Boolean(props.onClick || props.onPress) || /TextInput|Switch/.test(type);
}

function describeFaults(control: ReactTestInstance): string[] {
  const { type, props } = control;
  const isTextInput = String(type) === 'TextInput';
  const role = props.role ?? props.accessibilityRole;
  const label =
    props['aria-label'] ??
    props.accessibilityLabel ??
    props['aria-labelledby'] ??
    props.accessibilityLabelledBy ??
    // An icon is a private-use character, which a screen reader cannot speak.
    getTextContent(control)
      .replace(/\p{Co}/gu, '')
      .trim();
  return [
    ...(role || isTextInput ? [] : [`${type} "${label}" has no role`]),
    ...(label ? [] : [`${type} with the role ${role} has no label`]),
  ];
}

/** Asserts that every rendered control has a role and a label. */
export function expectAccessibleControls(): void {
  const controls = screen.UNSAFE_root.findAll(isControl);

  expect(controls.length).toBeGreaterThan(0);
  expect(controls.flatMap(describeFaults)).toEqual([]);
}
