import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {SavedFilter} from '../../../contract/pro';
import {useIsPro} from '../../auth/me';
import {useGoToMap, useOpenPaywall} from '../../navigation/shortcuts';
import {SPACE} from '../../styles';
import {Badge, Card, confirm, IconButton, ListRow, showMenu} from '../../ui';
import {describeFilters} from './labels';
import {NameSheet} from './NameSheet';
import {sameFilters, useDeleteFilter, useRenameFilter} from './savedFilters';
import {useFilters, useSetFilters} from './useFilters';

export function SavedFilterCard({filter}: {filter: SavedFilter}) {
  const goToMap = useGoToMap();
  const isPro = useIsPro();
  const openPaywall = useOpenPaywall();
  const inUse = sameFilters(filter, useFilters()) && isPro;
  const setFilters = useSetFilters();
  const rename = useRenameFilter(filter.id);
  const remove = useDeleteFilter(filter.id);
  const [renaming, setRenaming] = useState(false);

  function apply() {
    setFilters(filter);
    goToMap();
  }

  function askToDelete() {
    confirm({
      title: 'Delete this filter?',
      message: `“${filter.name}” will leave your saved filters.`,
      confirmLabel: 'Delete filter',
      destructive: true,
      onConfirm: () => remove.mutate(),
    });
  }

  const offerActions = () =>
    showMenu({
      title: filter.name,
      actions: [
        isPro
          ? {
              label: 'Rename',
              icon: 'pencil-outline',
              onPress: () => setRenaming(true),
            }
          : {
              label: 'Unlock with Pro',
              icon: 'lock-open-outline',
              onPress: openPaywall,
            },
        {
          label: 'Delete',
          icon: 'trash-outline',
          destructive: true,
          onPress: askToDelete,
        },
      ],
    });

  return (
    <Card style={styles.card}>
      <ListRow
        label={filter.name}
        hint={describeFilters(filter)}
        icon={isPro ? 'heart-outline' : 'lock-closed-outline'}
        trailing={
          inUse && <Badge label="In use" icon="checkmark-circle" tone="green" />
        }
        disabled={remove.isPending}
        style={styles.row}
        onPress={isPro ? apply : openPaywall}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`More for ${filter.name}`}
        onPress={offerActions}
      />
      {renaming && (
        <NameSheet
          title="Rename filter"
          filter={filter}
          busy={rename.isPending}
          onSave={(name, close) => rename.mutate(name, {onSuccess: close})}
          onDone={() => setRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    paddingRight: SPACE.xs,
  },
  row: {flex: 1},
});
