import {Image, Pressable, StyleSheet, Text, View} from 'react-native';
import {useSystemColors} from './systemColors';

interface Props {
  label: string;
  detail?: string;
  pictureUrl?: string;
  onPress(): void;
}

export function SheetRow({label, detail, pictureUrl, onPress}: Props) {
  const colors = useSystemColors();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [
        styles.row,
        {backgroundColor: pressed ? colors.pressed : colors.row},
      ]}>
      {pictureUrl && (
        <Image source={{uri: pictureUrl}} style={styles.picture} />
      )}
      <View style={styles.words}>
        <Text
          style={[
            styles.label,
            {color: pictureUrl ? colors.text : colors.link},
          ]}>
          {label}
        </Text>
        {detail && (
          <Text style={[styles.detail, {color: colors.muted}]}>{detail}</Text>
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  picture: {width: 44, height: 44, borderRadius: 22},
  words: {flex: 1, gap: 2},
  label: {fontSize: 16, fontWeight: '600'},
  detail: {fontSize: 13},
});
