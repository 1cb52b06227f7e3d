import {useFormState} from 'react-hook-form';
import {useOnline} from '../../services/useOnline';
import {Button, Notice, OfflineNotice} from '../../ui';

interface Props {
  label: string;
  sending: boolean;
  retrying: boolean;
  failure: string | null;
  submit(): void;
}

export function PostFormFooter({
  label,
  sending,
  retrying,
  failure,
  submit,
}: Props) {
  const online = useOnline();
  const {isSubmitting} = useFormState();
  return (
    <>
      <OfflineNotice consequence="Your draft is kept until you can send it." />
      {online && retrying && (
        <Notice
          icon="cellular-outline"
          message="That didn’t get through. Trying again…"
        />
      )}
      {online && failure ? (
        <Notice
          icon="alert-circle"
          tone="danger"
          message={`${failure} Your draft is kept.`}
        />
      ) : null}
      <Button
        label={label}
        busy={sending || isSubmitting}
        disabled={!online}
        onPress={() => submit()}
      />
    </>
  );
}
