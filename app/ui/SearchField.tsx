import type {StyleProp, ViewStyle} from 'react-native';
import {makeStyles, RADIUS, SHADOW} from '../styles';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Input, type InputProps} from './Input';
import {PINNED_GROWTH} from './textSize';

interface Props extends InputProps {
  /** For a field over a map. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
  onChangeText(text: string): void;
}

export function SearchField({floating, style, ...input}: Props) {
  const styles = useStyles();
  return (
    <Inline style={[styles.field, floating && styles.floating, style]}>
      <Icon name="search-outline" />
      <Input
        role="searchbox"
        placeholder={input.label}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={PINNED_GROWTH}
        {...input}
      />
      {input.value ? (
        <IconButton
          icon="close-circle"
          iconColor="muted"
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      ) : null}
    </Inline>
  );
}

const useStyles = makeStyles(colors => ({
  field: {
    minHeight: 48,
    paddingLeft: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutralTint,
  },
  floating: {backgroundColor: colors.surface, boxShadow: SHADOW.floating},
}));
