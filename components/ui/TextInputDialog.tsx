import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';

interface TextInputDialogProps {
  isOpen: boolean;
  title: string;
  label: string;
  initialValue: string;
  /** Returns null when `text` is valid. */
  getErrorMessage(text: string): string | null;
  /** Receives valid text. `onClose` follows it. */
  onSubmit(text: string): void;
  onClose(): void;
}

/** Edits one line of text. Each opening starts again from `initialValue`. */
export function TextInputDialog({ isOpen, ...formProps }: TextInputDialogProps): ReactElement | null {
  return isOpen ? <TextInputForm {...formProps} /> : null;
}

function TextInputForm({
  title,
  label,
  initialValue,
  getErrorMessage,
  onSubmit,
  onClose,
}: Omit<TextInputDialogProps, 'isOpen'>): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const errorMessage = getErrorMessage(text);

  function submitText(): void {
    if (errorMessage !== null) return;
    onSubmit(text);
    onClose();
  }

  return (
    <Dialog
      isOpen
      title={title}
      confirmAction={{ label: t('common.save'), onPress: submitText, isDisabled: errorMessage !== null }}
      onClose={onClose}
      isBackdropDisabled={text !== initialValue}
    >
      {/* Uncontrolled, because the ModalHost receives a new value one render after the keystroke. */}
      <TextField
        label={label}
        defaultValue={initialValue}
        errorMessage={errorMessage}
        onChangeText={setText}
        onSubmitEditing={submitText}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
    </Dialog>
  );
}
