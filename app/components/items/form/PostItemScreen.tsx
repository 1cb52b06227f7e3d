import {useQuery, useQueryClient} from '@tanstack/react-query';
import type {ItemDetail} from '../../../../contract/items';
import type {ScreenProps, StackRoutes} from '../../../navigation/routes';
import {showToast} from '../../../ui';
import {PostLoader} from '../../posts/PostLoader';
import {itemQuery, myItemsQuery, storeItem} from '../queries';
import {ItemForm} from './ItemForm';
import {BLANK_ITEM, valuesBeside, valuesOf} from './itemValues';

type FilledProps = NonNullable<StackRoutes['PostItem']> & {
  onSaved(item: ItemDetail): void;
};

function FilledForm({mode, id, onSaved}: FilledProps) {
  return (
    <PostLoader query={useQuery(itemQuery(id))} noun="item">
      {item => (
        <ItemForm
          initial={mode === 'another' ? valuesBeside(item) : valuesOf(item)}
          edited={mode === 'edit' ? item : undefined}
          copyOfId={mode === 'again' ? id : undefined}
          onSaved={onSaved}
        />
      )}
    </PostLoader>
  );
}

export function PostItemScreen({
  route: {params},
  navigation,
}: ScreenProps<'PostItem'>) {
  const queryClient = useQueryClient();

  function onSaved(item: ItemDetail) {
    storeItem(queryClient, item);
    if (params?.mode === 'edit') {
      showToast('Your changes are saved');
      navigation.goBack();
    } else {
      void queryClient.invalidateQueries(myItemsQuery);
      navigation.replace('ItemDetail', {id: item.id, justPosted: true});
    }
  }

  return params ? (
    <FilledForm {...params} onSaved={onSaved} />
  ) : (
    <ItemForm initial={BLANK_ITEM} onSaved={onSaved} />
  );
}
