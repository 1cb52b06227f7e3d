import {Image, type ImageProps} from 'expo-image';
import {useServices} from '../services/useServices';

interface Props extends Omit<ImageProps, 'source'> {
  /** As the API gives it. */
  url: string;
}

/** Decoration unless it is given an `accessibilityLabel`. */
export function ServerImage({url, ...props}: Props) {
  const {serverUrl} = useServices();
  return (
    <Image
      accessibilityLabel=""
      draggable={false}
      recyclingKey={url}
      {...props}
      source={{uri: serverUrl + url}}
    />
  );
}
