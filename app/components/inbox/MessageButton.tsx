import type {ComponentProps} from 'react';
import type {PostRef} from '../../../contract/posts';
import {useOnline} from '../../services/useOnline';
import {Button} from '../../ui';
import {useOpenThread} from './useOpenThread';

interface Props extends Pick<ComponentProps<typeof Button>, 'kind' | 'style'> {
  post: PostRef;
}

export function MessageButton({post, ...look}: Props) {
  const {openThread, isOpening} = useOpenThread();
  return (
    <Button
      {...look}
      label="Message"
      icon={look.kind === 'outline' ? 'chatbubble-outline' : 'chatbubble'}
      busy={isOpening}
      disabled={!useOnline()}
      onPress={() => openThread(post)}
    />
  );
}
