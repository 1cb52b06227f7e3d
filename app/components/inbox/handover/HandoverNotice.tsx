import {View} from 'react-native';
import type {NoticeKind} from '../../../../contract/messages';
import {nameOf} from '../../../../contract/posts';
import type {Thread} from '../../../../contract/threads';
import {dotted} from '../../../format/words';
import {makeStyles, RADIUS, SPACE, useColors, type Tone} from '../../../styles';
import {Icon, Inline, Text, type IconName} from '../../../ui';

interface Props {
  kind: NoticeKind;
  mine: boolean;
  thread: Thread;
  pickup: string | null;
  outdated: boolean;
}

const LOOKS: Record<NoticeKind, {icon: IconName; tone: Tone}> = {
  reserved: {icon: 'bookmark', tone: 'amber'},
  released: {icon: 'lock-open', tone: 'blue'},
  free_again: {icon: 'refresh', tone: 'green'},
  taken: {icon: 'checkmark-done', tone: 'green'},
};

function wordsOf({kind, mine, thread, pickup}: Props): [string, string] {
  const name = nameOf(thread.person);
  // Nobody chose to release a reservation that ended with its post.
  const lapsed = !thread.post || thread.post.state === 'expired';
  switch (kind) {
    case 'reserved':
      return mine
        ? [
            dotted(`Reserved for ${name}`, pickup),
            'Others now see it as Reserved',
          ]
        : [
            dotted('Reserved for you', pickup),
            'Can’t make it? Please release it',
          ];
    case 'released':
      return [
        lapsed
          ? 'The reservation has ended'
          : `${mine ? 'You' : name} released the reservation`,
        'This pickup is off',
      ];
    case 'free_again':
      return [
        'It’s free again',
        mine ? `${name} has been told` : 'Still keen? Let the giver know',
      ];
    case 'taken':
      return [
        mine ? 'You marked it taken' : 'It has been taken',
        'One more thing kept out of landfill',
      ];
  }
}

/** A step of the handover. Once a later step has overtaken it, it shrinks to a line. */
export function HandoverNotice(props: Props) {
  const styles = useStyles();
  const colors = useColors();
  const state = props.thread.post?.state;
  // A moderator's hiding of the post ends its reservation, and leaves no notice.
  const calledOff = props.kind === 'reserved' && !props.outdated && !state;
  const kind = calledOff ? 'released' : props.kind;
  const {icon, tone} = LOOKS[kind];
  const [title, detail] = wordsOf({...props, kind});

  if (props.outdated || (kind === 'free_again' && state !== 'open')) {
    return (
      <Inline gap={6} style={styles.past}>
        <Icon name={icon} size={13} color="muted" />
        <Text variant="detail" color="muted">
          {title}
        </Text>
      </Inline>
    );
  }
  return (
    <Inline
      gap={SPACE.md}
      style={[styles.card, {backgroundColor: colors[`${tone}Tint`]}]}>
      <View style={[styles.edge, {borderColor: colors[tone]}]} />
      <View style={styles.disc}>
        <Icon name={icon} size={16} color={tone} />
      </View>
      <View style={styles.words}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        <Text variant="detail" color={tone}>
          {detail}
        </Text>
      </View>
    </Inline>
  );
}

const useStyles = makeStyles(colors => ({
  past: {justifyContent: 'center', paddingVertical: SPACE.xs},
  card: {
    marginVertical: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.field,
  },
  edge: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    opacity: 0.18,
  },
  disc: {
    padding: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  words: {flex: 1},
}));
