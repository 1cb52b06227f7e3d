import {useFormState} from 'react-hook-form';
import {countOf} from '../../../format/words';
import {useOnline} from '../../../services/useOnline';
import {Button, Notice, OfflineNotice} from '../../../ui';
import {useUploadsLeft} from '../../photos/usePhotoUploads';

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
  const uploadsLeft = useUploadsLeft();
  return (
    <>
      <OfflineNotice consequence="Your draft is kept until you can send it." />
      {online && sending && uploadsLeft > 0 && (
        <Notice
          icon="cloud-upload-outline"
          tone="blue"
          message={`${countOf(uploadsLeft, 'photo')} still to send. Keep Kerbfind open.`}
        />
      )}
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
