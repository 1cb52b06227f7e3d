import {useController} from 'react-hook-form';
import {ChoiceChips} from '../../ui';
import {FieldAnchor} from './FieldAnchor';

interface Props<Value> {
  name: string;
  label: string;
  options: readonly Value[];
  labelOf(option: Value): string;
}

export function ChoiceField<Value extends string>({
  name,
  ...chips
}: Props<Value>) {
  const {field, fieldState} = useController({name});
  return (
    <FieldAnchor ref={field.ref}>
      <ChoiceChips
        {...chips}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FieldAnchor>
  );
}
