import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useDiscardGuard } from '@/components/ui/hooks/useDiscardGuard';
import { useToast } from '@/components/ui/hooks/useToast';
import { TextField } from '@/components/ui/TextField';
import { fireButtonPress, renderModal } from '@/test/screens/support/renderModal';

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

    await fireButtonPress('Close');

    expect(view.getPathname()).toBe('/');
  });

  test('keeps the typed text after "Keep editing"', async () => {
    renderChangedForm();

    await fireButtonPress('Close');
    await fireButtonPress('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('For tacos');
  });

  test('closes a changed form after "Discard"', async () => {
    const view = renderChangedForm();

    await fireButtonPress('Close');
    await fireButtonPress('Discard');

    expect(view.getPathname()).toBe('/');
  });

  test('closes a saved form without asking', async () => {
    const view = renderChangedForm();

    await fireButtonPress('Save');

    expect(view.getPathname()).toBe('/');
  });
});

test('a toast offers its action after the route that raised it has closed', async () => {
  const onUndo = jest.fn();
  renderChangedForm(onUndo);

  await fireButtonPress('Save');
  await fireButtonPress('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});
