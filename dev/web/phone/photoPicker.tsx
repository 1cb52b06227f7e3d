import {useState} from 'react';
import type {PhotoPicker} from '../../../app/services/ports/photos';
import {READY_PICTURES} from '../../demo/pictures/ready';
import {SheetRow} from '../../standIns/SheetRow';
import type {Sheets} from '../../standIns/sheets';
import type {RequestPermission} from './permissions';

interface Props {
  limit: number;
  onPick(uris: string[]): void;
}

function PhotoGrid({limit, onPick}: Props) {
  const [chosen, setChosen] = useState<string[]>([]);

  function toggle(url: string) {
    if (limit === 1) {
      onPick([url]);
    } else if (chosen.includes(url)) {
      setChosen(chosen.filter(other => other !== url));
    } else {
      setChosen([...chosen, url].slice(0, limit));
    }
  }

  function pickFiles(files: FileList | null) {
    const picked = Array.from(files ?? []).slice(0, limit);
    onPick(picked.map(file => URL.createObjectURL(file)));
  }

  return (
    <>
      <div className="photo-grid">
        {Object.entries(READY_PICTURES).map(([name, label]) => {
          const url = `/dev/pictures/${name}`;
          const place = chosen.indexOf(url) + 1;
          return (
            <button
              key={name}
              aria-pressed={place > 0}
              onClick={() => toggle(url)}>
              <img src={url} alt={label} />
              {place > 0 && <span aria-hidden>{place}</span>}
            </button>
          );
        })}
      </div>
      {chosen.length > 0 ? (
        <SheetRow
          label={`Add ${chosen.length}`}
          onPress={() => onPick(chosen)}
        />
      ) : (
        <label className="photo-files">
          Choose from this computer…
          <input
            type="file"
            accept="image/*"
            multiple={limit > 1}
            onChange={event => pickFiles(event.target.files)}
          />
        </label>
      )}
    </>
  );
}

export function createPhotoPicker(
  sheets: Sheets,
  request: RequestPermission,
): PhotoPicker {
  return {
    async pick(source, mostWanted) {
      if (!(await request('photos'))) {
        return {status: 'denied'};
      }
      const limit = source === 'camera' ? 1 : mostWanted;
      const uris = await sheets.present<string[]>(
        {
          title: source === 'camera' ? 'Camera' : 'Photos',
          message: limit === 1 ? 'Choose a photo.' : `Choose up to ${limit}.`,
        },
        answer => <PhotoGrid limit={limit} onPick={answer} />,
      );
      return uris?.length ? {status: 'picked', uris} : {status: 'cancelled'};
    },
  };
}
