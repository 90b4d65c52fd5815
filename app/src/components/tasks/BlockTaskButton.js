import {constraints} from '@saaf/api-client';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FieldError,
  ListGroup,
  RadioRow,
  Sheet,
  TextField,
} from '../base';

const reasonIcons = {
  no_access: 'lock',
  needs_equipment: 'truck',
  needs_more_workers: 'users',
  unsafe: 'triangle-alert',
  not_found: 'search',
  other: 'ellipsis',
};

/** "Mark as blocked": asks for a preset reason, then calls `onBlock({reason, note})`. Only `other` needs a note. */
export function BlockTaskButton({disabled, onBlock}) {
  const {t} = useTranslation('tasks');
  const [isOpen, setIsOpen] = useState(false);
  const [reason, setReason] = useState(null);
  const [note, setNote] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const needsNote = reason === 'other';
  const isNoteMissing = needsNote && note.trim() === '';

  function blockIfComplete() {
    setHasTried(true);
    if (reason && !isNoteMissing) {
      setIsOpen(false);
      onBlock({reason, note: needsNote ? note : undefined});
    }
  }

  function selectReason(name) {
    setReason(name);
    setHasTried(false);
  }

  const footer = (
    <>
      {hasTried && !reason && <FieldError message={t('block.reasonMissing')} />}
      <Button
        icon="send"
        label={t('block.confirm')}
        onPress={blockIfComplete}
      />
    </>
  );

  return (
    <>
      <Button
        variant="secondary"
        icon="ban"
        label={t('block.button')}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={t('block.title')}
        footer={footer}
        onClose={() => setIsOpen(false)}>
        <ListGroup>
          {Object.entries(reasonIcons).map(([name, icon]) => (
            <RadioRow
              key={name}
              icon={icon}
              title={t(`blockReasons.${name}`)}
              isSelected={name === reason}
              onPress={() => selectReason(name)}
            />
          ))}
        </ListGroup>
        {needsNote && (
          <TextField
            autoFocus
            label={t('block.note')}
            value={note}
            maxLength={constraints.BlockTaskInput.note.maxLength}
            multiline
            error={
              hasTried && isNoteMissing ? t('block.noteMissing') : undefined
            }
            onChangeText={setNote}
          />
        )}
      </Sheet>
    </>
  );
}
