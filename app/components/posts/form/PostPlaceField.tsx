import type {ComponentProps} from 'react';
import {useController} from 'react-hook-form';
import type {Place} from '../../../../contract/places';
import {PlaceField} from '../../places/PlaceField';
import {FieldAnchor} from './FieldAnchor';

type Props = Pick<
  ComponentProps<typeof PlaceField>,
  'shown' | 'addressRequired'
>;

export function PostPlaceField(props: Props) {
  const {field, fieldState} = useController<{place: Place | null}, 'place'>({
    name: 'place',
  });
  return (
    <FieldAnchor ref={field.ref}>
      <PlaceField
        {...props}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FieldAnchor>
  );
}
