import {useNavigation} from '@react-navigation/native';
import type {Item} from '../../../../contract/items';
import {useOnline} from '../../../services/useOnline';
import {ListRow, RowGroup} from '../../../ui';
import {lifeOf} from '../labels';
import {useDeleteItem, useExtend} from '../mutations';

export function OwnerRows({item}: {item: Item}) {
  const navigation = useNavigation();
  const online = useOnline();
  const extend = useExtend();
  const removal = useDeleteItem(
    item,
    () => navigation.isFocused() && navigation.goBack(),
  );
  return (
    <RowGroup>
      <ListRow
        label="See who asked"
        icon="chatbubbles-outline"
        chevron
        onPress={() =>
          navigation.navigate('Askers', {type: 'item', id: item.id})
        }
      />
      {item.status === 'active' && !item.extended && (
        <ListRow
          label={`Extend by ${lifeOf(item.location_type)}`}
          icon="time-outline"
          trailing="Once only"
          disabled={!online || extend.isPending}
          onPress={() => extend.mutate(item.id)}
        />
      )}
      <ListRow
        label="Delete"
        icon="trash-outline"
        destructive
        disabled={!online || removal.isPending}
        onPress={removal.deleteItem}
      />
    </RowGroup>
  );
}
