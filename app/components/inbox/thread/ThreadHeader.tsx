import {StackActions, useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {hasLeft, nameOf} from '../../../../contract/posts';
import type {Thread} from '../../../../contract/threads';
import {makeStyles, SPACE} from '../../../styles';
import {
  Avatar,
  HeaderBar,
  IconButton,
  Inline,
  showMenu,
  Text,
} from '../../../ui';
import {useSafetyActions} from '../../reports/useSafetyActions';
import {HandoverActions} from '../handover/HandoverActions';
import {PostStrip} from '../PostStrip';

export function ThreadHeader({thread}: {thread: Thread}) {
  const {person, post} = thread;
  const styles = useStyles();
  const navigation = useNavigation();
  // On a small phone, the keyboard and the post would leave no room for messages.
  const typing = useKeyboardState(({isVisible}) => isVisible);
  const name = nameOf(person);
  const actions = useSafetyActions({
    target_type: 'thread',
    target_id: thread.id,
    author: person,
    endsHandover: Boolean(thread.reservation ?? thread.shared_place),
    // Blocking a poster hides their post, which may be the screen behind this one.
    onBlocked: () =>
      navigation.dispatch(
        thread.mine ? StackActions.pop() : StackActions.popToTop(),
      ),
  });

  return (
    <HeaderBar>
      <Inline gap={0} style={styles.person}>
        <IconButton
          icon="chevron-back"
          label="Back"
          onPress={() => navigation.goBack()}
        />
        <Avatar person={person} />
        <View style={styles.names}>
          <Text role="heading" variant="heading" numberOfLines={1}>
            {name}
          </Text>
          {thread.mine && post?.anonymous && (
            <Text variant="detail" color="muted" numberOfLines={1}>
              Sees you as Anonymous
            </Text>
          )}
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={hasLeft(person) ? 'Report' : 'Report or block'}
          onPress={() => showMenu({title: name, actions})}
        />
      </Inline>
      {!typing && (
        <View style={styles.post}>
          <PostStrip
            thread={thread}
            omitsState={
              post?.state === 'reserved' && thread.reservation !== null
            }
          />
        </View>
      )}
      {post && <HandoverActions thread={thread} post={post} tucked={typing} />}
    </HeaderBar>
  );
}

const useStyles = makeStyles(colors => ({
  person: {marginHorizontal: -SPACE.md},
  names: {flex: 1, alignItems: 'flex-start', marginLeft: 10},
  post: {
    marginHorizontal: -SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
