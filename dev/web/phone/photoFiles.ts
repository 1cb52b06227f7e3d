import axios from 'axios';
import {nanoid} from 'nanoid';
import type {PhotoFiles} from '../../../app/services/ports/photos';

/** Keeps a phone's photos in the browser's Cache Storage, which outlives a reload. */
export function createPhotoFiles(cacheName: string): PhotoFiles {
  const open = () => caches.open(cacheName);
  const read = async (name: string) =>
    (await (await open()).match(name))?.blob();

  return {
    async keep(pickedUri) {
      const name = `${nanoid()}.jpg`;
      const photo = await (await fetch(pickedUri)).blob();
      await (await open()).put(name, new Response(photo));
      return name;
    },
    async uriOf(name) {
      const photo = await read(name);
      return photo ? URL.createObjectURL(photo) : null;
    },
    async upload(name, {url, headers, field, signal, onProgress}) {
      const photo = await read(name);
      if (!photo) {
        throw new Error('The photo is no longer on this phone.');
      }
      const form = new FormData();
      form.append(field, photo, name);
      const {status, data} = await axios.post<string>(url, form, {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({progress = 0}) => onProgress(progress),
      });
      return {status, body: data};
    },
    async remove(name) {
      await (await open()).delete(name);
    },
    async clear() {
      await caches.delete(cacheName);
    },
  };
}
