import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import type {WantedRequest} from '../../../contract/requests';
import {useOnline} from '../../services/useOnline';
import {SPACE} from '../../styles';
import {Button, IconButton, Inline, showMenu, type MenuAction} from '../../ui';
import {useEndRequest} from './useEndRequest';

interface Props {
  request: WantedRequest;
  onDeleted?(): void;
}

/** All that a seeker can do with their own request. */
export function SeekerButtons({request, onDeleted}: Props) {
  const navigation = useNavigation();
  const {id, title} = request;
  const {askToEnd, isEnding} = useEndRequest(onDeleted);
  const disabled = !useOnline() || isEnding;

  const remove: MenuAction = {
    label: 'Delete',
    icon: 'trash-outline',
    onPress: () => askToEnd(id, 'deleted'),
  };
  const close: MenuAction = {
    label: 'Close request',
    hint: 'I no longer need it',
    icon: 'archive-outline',
    onPress: () => askToEnd(id, 'closed'),
  };

  if (request.status !== 'open') {
    return <Button {...remove} kind="outline" small disabled={disabled} />;
  }
  return (
    <Inline wrap>
      <Button
        label="Mark fulfilled"
        icon="checkmark-done"
        kind="tinted"
        small
        disabled={disabled}
        style={styles.button}
        onPress={() => askToEnd(id, 'fulfilled')}
      />
      <Button
        label="Edit"
        icon="create-outline"
        kind="outline"
        small
        style={styles.button}
        onPress={() => navigation.navigate('PostRequest', {editId: id})}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`More for ${title}`}
        kind="outline"
        disabled={disabled}
        onPress={() =>
          showMenu({title, actions: [close, {...remove, destructive: true}]})
        }
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, paddingHorizontal: SPACE.sm},
});
