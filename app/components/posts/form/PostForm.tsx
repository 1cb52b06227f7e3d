import {useCallback, useRef, type ComponentRef, type ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {SPACE} from '../../../styles';
import {Header, Screen, ScrollBody} from '../../../ui';
import {DraftNotice} from './DraftNotice';
import {FormScrollProvider} from './FieldAnchor';
import {PostFormFooter} from './PostFormFooter';
import type {PostFormState} from './usePostForm';

interface Props<Values extends FieldValues, Output> {
  post: PostFormState<Values, Output>;
  title: string;
  submitLabel: string;
  children: ReactNode;
}

/** The screen around a post's fields, which find their values through its context. */
export function PostForm<Values extends FieldValues, Output>({
  post,
  title,
  submitLabel,
  children,
}: Props<Values, Output>) {
  const {form, restored, startOver, ...progress} = post;
  const animated = !useReducedMotion();
  const body = useRef<ComponentRef<typeof ScrollBody>>(null);
  const scrollTo = useCallback(
    (top: number) => body.current?.scrollTo({y: top - SPACE.lg, animated}),
    [animated],
  );

  return (
    <FormProvider {...form}>
      <Screen
        plain
        header={<Header closes title={title} />}
        footer={<PostFormFooter {...progress} label={submitLabel} />}>
        <ScrollBody
          ref={body}
          contentContainerStyle={[styles.fields, post.sending && styles.held]}>
          {restored && (
            <DraftNotice
              restored={restored}
              sending={post.sending}
              onStartOver={startOver}
            />
          )}
          <FormScrollProvider value={scrollTo}>{children}</FormScrollProvider>
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: {gap: 6, paddingTop: 10, paddingBottom: SPACE.sm},
  // A change made while the post is on its way would be lost.
  held: {pointerEvents: 'box-only'},
});
