import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { renderRouter } from 'expo-router/testing-library';
import { useState, type ComponentType } from 'react';
import { BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { FormScreen } from '@/components/ui/FormScreen';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { useToast } from '@/components/ui/hooks/useToast';
import { ListRow } from '@/components/ui/ListRow';
import { renderRouteLayout } from '@/components/ui/RouteLayout';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { TabBar } from '@/components/ui/TabBar';
import { TextField } from '@/components/ui/TextField';
import { UiProvider } from '@/components/ui/UiProvider';
import { TAB_ROLE } from '@/constants/accessibility';

function RootLayout() {
  return (
    <UiProvider>
      <Stack screenLayout={renderRouteLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="modal" options={{ presentation: 'modal' }} />
      </Stack>
    </UiProvider>
  );
}

function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={{ title: 'First' }} />
      <Tabs.Screen name="second" options={{ title: 'Second' }} />
    </Tabs>
  );
}

function renderModal(ModalContent: ComponentType) {
  const view = renderRouter({
    _layout: RootLayout,
    '(tabs)/_layout': TabsLayout,
    '(tabs)/index': () => <Screen />,
    '(tabs)/second': () => <Screen />,
    modal: () => (
      <FormScreen header={<StackHeader leading="close" />}>
        <ModalContent />
      </FormScreen>
    ),
  });
  act(() => router.push('/modal'));
  return view;
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

function NoteForm({ onUndo = () => {} }) {
  const [note, setNote] = useState('');
  const leaveWithoutAsking = useDiscardGuard(note !== '');
  const showToast = useToast();

  function saveNote() {
    showToast({ message: 'Saved', action: { label: 'Undo', onPress: onUndo } });
    leaveWithoutAsking();
  }

  return (
    <>
      <TextField label="Note" value={note} onChangeText={setNote} />
      <Button label="Save" onPress={saveNote} />
    </>
  );
}

function renderChangedForm(onUndo?: () => void) {
  const view = renderModal(() => <NoteForm onUndo={onUndo} />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'For tacos');
  return view;
}

describe('leaving a form', () => {
  test('closes an unchanged form without asking', async () => {
    const view = renderModal(NoteForm);

    await pressButton('Close');

    expect(view.getPathname()).toBe('/');
  });

  test('keeps the typed text after "Keep editing"', async () => {
    renderChangedForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('For tacos');
  });

  test('closes a changed form after "Discard"', async () => {
    const view = renderChangedForm();

    await pressButton('Close');
    await pressButton('Discard');

    expect(view.getPathname()).toBe('/');
  });

  test('closes a saved form without asking', async () => {
    const view = renderChangedForm();

    await pressButton('Save');

    expect(view.getPathname()).toBe('/');
  });
});

test('a toast offers its action after the route that raised it has closed', async () => {
  const onUndo = jest.fn();
  renderChangedForm(onUndo);

  await pressButton('Save');
  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a button ignores presses while its action is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  renderModal(() => <Button label="Send" onPress={onPress} />);

  await pressButton('Send');
  await pressButton('Send');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a choice resolves to the value of the pressed option', async () => {
  const onResult = jest.fn();
  renderModal(function ChoiceButton() {
    const chooseOption = useChoice();
    const options = [
      { value: 'top', label: 'Top' },
      { value: 'basket', label: 'Basket' },
    ];
    return (
      <Button
        label="Move"
        onPress={() => chooseOption({ title: 'Where', options }).then(onResult)}
      />
    );
  });

  await pressButton('Move');
  await pressButton('Basket');

  expect(onResult).toHaveBeenCalledWith('basket');
});

function DeleteButton({ onResult }) {
  const askConfirmation = useConfirm();
  return (
    <Button
      label="Delete"
      onPress={() => askConfirmation({ title: 'Delete it?', confirmLabel: 'Yes' }).then(onResult)}
    />
  );
}

test('the hardware back button declines a confirmation', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onResult = jest.fn();
  renderModal(() => <DeleteButton onResult={onResult} />);
  await pressButton('Delete');

  const [, lastBackListener] = addEventListener.mock.lastCall;
  await act(async () => void lastBackListener());

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
});

test('leaving the route declines its confirmation', async () => {
  const onResult = jest.fn();
  renderModal(() => <DeleteButton onResult={onResult} />);
  await pressButton('Delete');

  act(() => router.back());

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
  expect(screen.queryByText('Delete it?')).toBeNull();
});

test('the date picker returns the pressed day when daylight saving time starts', async () => {
  const onChange = jest.fn();
  renderModal(() => (
    <DatePickerSheet
      isOpen
      title="Frozen on"
      value="2027-03-10"
      firstWeekday={1}
      onChange={onChange}
      onClose={() => {}}
    />
  ));

  await pressButton('28');

  expect(onChange).toHaveBeenCalledWith('2027-03-28');
});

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

    await pressButton('Cod');

    expect(onPress).not.toHaveBeenCalled();
  });

  test('closes when swiping is disabled', async () => {
    await renderSwipedRow();

    await pressButton('Select');

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

test('the tab bar opens the pressed tab', async () => {
  const view = renderModal(NoteForm);
  await pressButton('Close');

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Second' }));

  expect(view.getPathname()).toBe('/second');
});
