import {nameOf, type Person} from '../../../../contract/posts';
import {makeStyles, SPACE} from '../../../styles';
import {Avatar, Inline, Text} from '../../../ui';

interface Props {
  poster: Person | null;
  mine: boolean;
  verb?: string;
  trailing?: string;
}

/** The foot of a post's first card. An anonymous poster has no avatar. */
export function PostedBy({poster, mine, verb = 'Posted', trailing}: Props) {
  const styles = useStyles();
  return (
    <Inline spread wrap style={styles.row}>
      <Inline style={styles.poster}>
        {poster && <Avatar person={poster} size={26} />}
        <Text color="muted">
          {`${verb} by `}
          <Text strong>{nameOf(poster)}</Text>
          {mine && ' (you)'}
        </Text>
      </Inline>
      {trailing ? (
        <Text variant="detail" color="muted">
          {trailing}
        </Text>
      ) : null}
    </Inline>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    marginTop: SPACE.xs,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  poster: {flexShrink: 1},
}));
