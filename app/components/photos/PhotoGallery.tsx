import {useState} from 'react';
import type {Photo} from '../../../contract/photos';
import {Sheet} from '../../ui';
import {PhotoCarousel} from './PhotoCarousel';

/** A post's photos, cropped to fill their parent. A tap shows them whole. */
export function PhotoGallery({
  photos,
  bottomInset,
}: {
  photos: Photo[];
  bottomInset: number;
}) {
  const [enlarged, setEnlarged] = useState({visible: false, index: 0});
  return (
    <>
      <PhotoCarousel
        photos={photos}
        fit="cover"
        bottomInset={bottomInset}
        onPress={index => setEnlarged({visible: true, index})}
      />
      <Sheet
        tall
        visible={enlarged.visible}
        title="Photos"
        onClose={() => setEnlarged({...enlarged, visible: false})}>
        <PhotoCarousel
          photos={photos}
          fit="contain"
          firstIndex={enlarged.index}
        />
      </Sheet>
    </>
  );
}
