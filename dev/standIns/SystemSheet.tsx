import type {ReactNode} from 'react';
import {Pressable, ScrollView, StyleSheet, Text, View} from 'react-native';
import {useSystemColors} from './systemColors';

export interface SheetHeading {
  title: string;
  message: string;
}

interface Props extends SheetHeading {
  onCancel(): void;
  children: ReactNode;
}

export function SystemSheet({title, message, onCancel, children}: Props) {
  const colors = useSystemColors();
  return (
    <View style={[styles.scrim, {backgroundColor: colors.scrim}]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, {backgroundColor: colors.sheet}]}>
        <View style={styles.header}>
          <Text role="heading" style={[styles.title, {color: colors.text}]}>
            {title}
          </Text>
          <Pressable
            role="button"
            onPress={onCancel}
            style={({pressed}) => [styles.cancel, pressed && styles.pressed]}>
            <Text style={[styles.cancelText, {color: colors.link}]}>
              Cancel
            </Text>
          </Pressable>
        </View>
        <Text style={[styles.message, {color: colors.muted}]}>{message}</Text>
        <ScrollView style={styles.body} contentContainerStyle={styles.rows}>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {position: 'absolute', inset: 0, justifyContent: 'flex-end'},
  sheet: {
    maxHeight: '90%',
    padding: 16,
    paddingTop: 12,
    paddingBottom: 40,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  header: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4},
  title: {flex: 1, fontSize: 20, fontWeight: '700'},
  cancel: {minHeight: 44, paddingLeft: 12, justifyContent: 'center'},
  cancelText: {fontSize: 16},
  pressed: {opacity: 0.5},
  message: {fontSize: 14, lineHeight: 19, paddingHorizontal: 4},
  body: {marginTop: 16, borderRadius: 16},
  rows: {gap: 1},
});
