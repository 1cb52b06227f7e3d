import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {SPACE} from '../styles';
import {Icon} from './Icon';
import {Inline} from './Inline';
import {Text} from './Text';

export function FieldError({message}: {message?: string}) {
  // VoiceOver ignores the alert role.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Inline role="alert" gap={SPACE.xs}>
      <Icon name="alert-circle" size={15} color="danger" grows />
      <Text variant="detail" color="danger">
        {message}
      </Text>
    </Inline>
  ) : null;
}
