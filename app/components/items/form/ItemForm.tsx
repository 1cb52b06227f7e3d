import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {
  conditionSchema,
  type Item,
  type ItemDetail,
} from '../../../../contract/items';
import {categorySchema} from '../../../../contract/posts';
import {CATEGORIES} from '../../../ui';
import {ChoiceField} from '../../posts/form/ChoiceField';
import {PhotoField} from '../../posts/form/PhotoField';
import {PosterToggles} from '../../posts/form/PosterToggles';
import {PostForm} from '../../posts/form/PostForm';
import {PostPlaceField} from '../../posts/form/PostPlaceField';
import {TitleFields} from '../../posts/form/TitleFields';
import {usePostForm} from '../../posts/form/usePostForm';
import {CONDITION_LABELS} from '../labels';
import {
  itemFormSchema,
  photosOptionalSchema,
  type ItemValues,
} from './itemValues';
import {LocationTypeField} from './LocationTypeField';

const PLACE_SHOWN = {kerb: 'exact', home: 'area'} as const;

const NO_PRIVATE_PICKUP =
  'With messages off, there’s no private way to arrange a pickup from your home. Comments are public.';

interface Props {
  initial: ItemValues;
  /** Makes it an edit of this item. */
  edited?: Item;
  copyOfId?: string;
  onSaved(item: ItemDetail): void;
}

export function ItemForm({edited, ...options}: Props) {
  const [photosDenied, setPhotosDenied] = useState(false);
  const photosOptional = photosDenied || edited?.photos.length === 0;
  const post = usePostForm({
    ...options,
    type: 'item',
    editId: edited?.id,
    schema: photosOptional ? photosOptionalSchema : itemFormSchema,
  });
  const type = useWatch({control: post.form.control, name: 'location_type'});

  return (
    <PostForm
      post={post}
      title={edited ? 'Edit item' : 'Post an item'}
      submitLabel={edited ? 'Save changes' : 'Post it free'}>
      <PhotoField
        onDenied={() => {
          setPhotosDenied(true);
          post.form.clearErrors('photos');
        }}
      />
      <TitleFields titlePlaceholder="What are you giving away?" />
      <ChoiceField
        name="category"
        label="Category"
        options={categorySchema.options}
        labelOf={category => CATEGORIES[category].label}
      />
      <ChoiceField
        name="condition"
        label="Condition"
        options={conditionSchema.options}
        labelOf={condition => CONDITION_LABELS[condition]}
      />
      <LocationTypeField edited={edited} />
      <PostPlaceField shown={type && PLACE_SHOWN[type]} />
      <PosterToggles
        wasAnonymous={edited?.anonymous}
        messagesOffWarning={type === 'home' ? NO_PRIVATE_PICKUP : undefined}
      />
    </PostForm>
  );
}
