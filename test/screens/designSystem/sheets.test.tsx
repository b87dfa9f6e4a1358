import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { useConfirm } from '@/components/ui/hooks/useConfirm';
import { fireButtonPress, renderModal } from '@/test/screens/support/renderModal';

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

  await fireButtonPress('Move');
  await fireButtonPress('Basket');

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
  await fireButtonPress('Delete');

  const [, lastBackListener] = addEventListener.mock.lastCall;
  await act(async () => void lastBackListener());

  await waitFor(() => expect(onResult).toHaveBeenCalledWith(false));
});

test('leaving the route declines its confirmation', async () => {
  const onResult = jest.fn();
  renderModal(() => <DeleteButton onResult={onResult} />);
  await fireButtonPress('Delete');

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

  await fireButtonPress('28');

  expect(onChange).toHaveBeenCalledWith('2027-03-28');
});
