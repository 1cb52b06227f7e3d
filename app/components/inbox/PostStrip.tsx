import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles';
import {Icon, Touchable} from '../../ui';
import {PostSummary} from './PostSummary';

const SCREENS = {
  item: 'ItemDetail',
  event: 'EventDetail',
  request: 'RequestMatches',
} as const;

interface Props extends ComponentProps<typeof PostSummary> {
  /** In place of opening the post's own screen. */
  onPress?(): void;
}

/** A post that is gone leads nowhere, and nor does a neighbour's request, which has no screen. */
export function PostStrip({onPress, ...props}: Props) {
  const {post, mine, parent_type: type, parent_id: id} = props.thread;
  const navigation = useNavigation();
  const summary = <PostSummary {...props} />;
  return post && (mine || type !== 'request') ? (
    <Touchable
      style={styles.strip}
      onPress={onPress ?? (() => navigation.navigate(SCREENS[type], {id}))}>
      {summary}
      <Icon name="chevron-forward" size={17} color="muted" />
    </Touchable>
  ) : (
    <View style={styles.strip}>{summary}</View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 2,
  },
});
