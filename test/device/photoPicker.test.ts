import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {expect, it, vi} from 'vitest';
import {photoPicker} from '../../app/services/device/photoPicker';
import {cameraAccess} from '../../modules/kerbfind-native';

vi.mock('react-native-image-picker', () => ({
  launchCamera: vi.fn(),
  launchImageLibrary: vi.fn(),
}));
vi.mock('../../modules/kerbfind-native', () => ({
  cameraAccess: {request: vi.fn(async () => true)},
}));

it('picks from the library with no permission, as JPEGs of the size that the server keeps', async () => {
  const uris = ['file:///tmp/a.jpg', 'file:///tmp/b.jpg'];
  launchImageLibrary.mockResolvedValue({
    assets: uris.map(uri => ({uri, type: 'image/jpg'})),
  });
  expect(await photoPicker.pick('library', 4)).toEqual({
    status: 'picked',
    uris,
  });
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 4,
    quality: 0.8,
    maxWidth: 1600,
    maxHeight: 1600,
  });
  expect(cameraAccess.request).not.toHaveBeenCalled();
});

it('does not open a camera that the user has refused', async () => {
  cameraAccess.request.mockResolvedValue(false);
  expect(await photoPicker.pick('camera', 1)).toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'unavailable'],
])('reads %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);
  expect(await photoPicker.pick('camera', 1)).toEqual({status});
});
