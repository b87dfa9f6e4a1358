import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { TAB_ROLE } from '@/constants/accessibility';
import { fireButtonPress, renderModal } from '@/test/screens/support/renderModal';

test('a button ignores presses while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderModal(() => <Button label="Send" onPress={onPress} />);

  await fireButtonPress('Send');
  await fireButtonPress('Send');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the tab bar opens the pressed tab', async () => {
  const view = renderModal(() => null);
  await fireButtonPress('Close');

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Second' }));

  expect(view.getPathname()).toBe('/second');
});
