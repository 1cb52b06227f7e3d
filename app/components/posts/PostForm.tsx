import {useCallback, useRef, type ComponentRef, type ReactNode} from 'react';
import {FormProvider, type FieldValues} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../styles';
import {confirm, Header, Notice, Screen, ScrollBody} from '../../ui';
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
  const body = useRef<ComponentRef<typeof ScrollBody>>(null);
  const scrollTo = useCallback(
    (top: number) => body.current?.scrollTo({y: top - SPACE.lg}),
    [],
  );

  async function askToStartOver() {
    const sure = await confirm({
      title: 'Discard this draft?',
      message: 'What you added here will be lost.',
      confirmLabel: 'Discard draft',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) {
      startOver();
    }
  }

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
            <Notice
              icon="document-text-outline"
              tone="blue"
              message="Here’s your draft, as you left it."
              action={{label: 'Start over', onPress: askToStartOver}}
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
