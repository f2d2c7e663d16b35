import { toPhotoPickResult } from './photoPickResult';

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'noCamera'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
  [{ assets: [{ uri: 'file:///a.gif', width: 3, height: 4, type: 'image/gif' }] }, 'failed'],
])('maps the response %j to %s', (response, status) => {
  expect(toPhotoPickResult(response)).toEqual({ status });
});

it('uploads a photo under a neutral name and the standard JPEG type', () => {
  const asset = {
    uri: 'file:///a.jpg',
    width: 3,
    height: 4,
    type: 'image/jpg',
    fileName: 'Mia.jpg',
  };

  expect(toPhotoPickResult({ assets: [asset] }).photo.formPart).toEqual({
    uri: 'file:///a.jpg',
    name: 'report.jpg',
    type: 'image/jpeg',
  });
});
