import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {LocalEvent} from '../../../contract/events';
import {api} from '../../services/api/client';
import {useOnline} from '../../services/useOnline';
import {SPACE} from '../../styles';
import {Button, Columns, confirm, showToast} from '../../ui';
import {useStoreEvent} from './queries';

interface Props {
  event: LocalEvent;
  style?: StyleProp<ViewStyle>;
}

export function HostButtons({event, style}: Props) {
  const navigation = useNavigation();
  const store = useStoreEvent();
  const online = useOnline();
  const cancel = useMutation({
    mutationFn: (id: string) => api.post<LocalEvent>(`/events/${id}/cancel`),
    onSuccess(cancelled) {
      store(cancelled);
      showToast('Your event is cancelled');
    },
  });

  function askToCancel() {
    confirm({
      title: 'Cancel this event?',
      message:
        'We’ll tell everyone who commented or added it to their calendar. This can’t be undone.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it',
      destructive: true,
      onConfirm: () => cancel.mutate(event.id),
    });
  }

  return (
    <Columns style={style}>
      <Button
        label="Edit"
        icon="create-outline"
        kind="outline"
        small
        style={styles.button}
        onPress={() => navigation.navigate('PostEvent', {editId: event.id})}
      />
      <Button
        label="Cancel event"
        icon="close-circle-outline"
        kind="outline"
        small
        busy={cancel.isPending}
        disabled={!online}
        style={styles.button}
        onPress={askToCancel}
      />
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, paddingHorizontal: SPACE.xs},
});
