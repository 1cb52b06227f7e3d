import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {nameOf} from '../../../../contract/posts';
import {makeStyles, RADIUS, SPACE} from '../../../styles';
import {Avatar, Inline, Text, useLargeText} from '../../../ui';
import {PostStrip} from '../PostStrip';
import {PostStateBadge, PostThumbnail, postTitleOf} from '../PostSummary';
import {postOf} from '../queries';
import type {Moments} from '../useMoments';
import {AskerRow} from './AskerRow';
import type {InboxRow} from './inboxRows';
import {ThreadRow} from './ThreadRow';

/** One slice of a post's card, so that a post with many askers is virtualised too. */
export function InboxEntry({row, moments}: {row: InboxRow; moments: Moments}) {
  const {type, thread, endsGroup} = row;
  const styles = useStyles();
  const navigation = useNavigation();
  const large = useLargeText();
  const when = thread.last_message_at
    ? moments.brief(thread.last_message_at)
    : '';
  return (
    <View
      style={[
        styles.slice,
        type === 'asker' ? styles.ruled : styles.top,
        endsGroup && styles.bottom,
      ]}>
      {type === 'post' && (
        <View style={styles.post}>
          <PostStrip
            thread={thread}
            onPress={() => navigation.navigate('Askers', postOf(thread))}
          />
        </View>
      )}
      {type === 'asker' && (
        <AskerRow thread={thread} moments={moments} when={when} />
      )}
      {type === 'enquiry' && (
        <ThreadRow
          thread={thread}
          title={postTitleOf(thread)}
          when={when}
          leading={<PostThumbnail thread={thread} size={48} />}>
          <Inline gap={6} wrap={large} style={styles.person}>
            {!large && <Avatar person={thread.person} size={20} />}
            <Text variant="detail" numberOfLines={1}>
              {nameOf(thread.person)}
            </Text>
            <PostStateBadge thread={thread} />
          </Inline>
        </ThreadRow>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  slice: {paddingHorizontal: SPACE.md, backgroundColor: colors.surface},
  top: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  ruled: {borderTopWidth: 1, borderTopColor: colors.divider},
  bottom: {
    marginBottom: SPACE.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  post: {paddingVertical: 10},
  person: {marginTop: 2},
}));
