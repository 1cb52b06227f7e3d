import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {
  FILTER_NAME_LIMIT,
  filterNameSchema,
  type NewSavedFilter,
} from '../../../contract/pro';
import {useOnline} from '../../services/useOnline';
import {Button, OfflineNotice, Sheet, Text, TextField} from '../../ui';
import {describeFilters} from './labels';

interface Props {
  title: string;
  filter: NewSavedFilter;
  busy: boolean;
  onSave(name: string, close: () => void): void;
  /** Once the sheet has gone, saved or not. It opens when it is mounted. */
  onDone(): void;
}

export function NameSheet({title, filter, busy, onSave, onDone}: Props) {
  const online = useOnline();
  const [visible, setVisible] = useState(true);
  const close = () => setVisible(false);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(filterNameSchema),
    defaultValues: {name: filter.name},
  });
  const {field, fieldState} = useController({control, name: 'name'});
  const submit = handleSubmit(({name}) => onSave(name, close));

  return (
    <Sheet
      visible={visible}
      title={title}
      footer={
        <>
          <OfflineNotice consequence="You can save when you’re back online." />
          <Button
            label="Save"
            busy={busy}
            disabled={!online}
            onPress={() => submit()}
          />
        </>
      }
      onClose={close}
      onHidden={onDone}>
      <Text color="muted">{describeFilters(filter)}</Text>
      <TextField
        ref={field.ref}
        label="Name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        limit={FILTER_NAME_LIMIT}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
