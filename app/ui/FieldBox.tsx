import {View, type ViewProps} from 'react-native';
import {makeStyles, RADIUS} from '../styles';

interface Props extends ViewProps {
  focused?: boolean;
  wrong: boolean;
}

/** The outline of a form's field. */
export function FieldBox({focused, wrong, style, ...props}: Props) {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.box,
        focused && styles.focused,
        wrong && styles.wrong,
        style,
      ]}
    />
  );
}

const useStyles = makeStyles(colors => ({
  box: {
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: {borderColor: colors.action},
  wrong: {borderColor: colors.danger},
}));
