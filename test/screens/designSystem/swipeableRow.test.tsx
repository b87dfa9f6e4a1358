import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { fireButtonPress, renderModal } from '@/test/screens/support/renderModal';

test('a swipe action is also an accessibility action', () => {
  const onPress = jest.fn();
  renderModal(() => (
    <SwipeableRow
      recyclingKey="cod"
      actions={[{ label: 'Delete', icon: 'trash', tone: 'expired', onPress }]}
    >
      {(accessibilityProps) => <ListRow {...accessibilityProps} title="Cod" onPress={() => {}} />}
    </SwipeableRow>
  ));

  fireEvent(screen.getByRole('button', { name: 'Cod' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('a row that is swiped open', () => {
  async function renderSwipedRow(onPress = () => {}) {
    function SelectableRow() {
      const [isEnabled, setIsEnabled] = useState(true);
      return (
        <>
          <Button label="Select" onPress={() => setIsEnabled(false)} />
          <SwipeableRow
            recyclingKey="cod"
            actions={[{ label: 'Delete', icon: 'trash', tone: 'expired', onPress: () => {} }]}
            isEnabled={isEnabled}
          >
            {(pressableProps) => <ListRow title="Cod" onPress={onPress} {...pressableProps} />}
          </SwipeableRow>
        </>
      );
    }
    renderModal(SelectableRow);
    await act(async () =>
      fireGestureHandler(getByGestureTestId('swipe-to-reveal'), [
        { velocityX: -2000 },
        { velocityX: -2000 },
        { velocityX: -2000 },
      ]),
    );
    await screen.findByRole('button', { name: 'Delete' });
  }

  test('ignores a press', async () => {
    const onPress = jest.fn();
    await renderSwipedRow(onPress);

    await fireButtonPress('Cod');

    expect(onPress).not.toHaveBeenCalled();
  });

  test('closes when swiping is disabled', async () => {
    await renderSwipedRow();

    await fireButtonPress('Select');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});
