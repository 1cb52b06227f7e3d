import {View} from 'react-native';
import {makeStyles, RADIUS, SHADOW} from '../../../styles';
import {Text} from '../../../ui';

export function Bubble({body, mine}: {body: string; mine: boolean}) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, mine ? styles.own : styles.theirs]}>
      <Text
        selectable
        accessibilityHint={mine ? 'Sent by you' : undefined}
        color={mine ? 'onSolid' : 'text'}>
        {body}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: RADIUS.sheet,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 6,
    backgroundColor: colors.action,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
}));
