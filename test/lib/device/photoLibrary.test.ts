import { photoLibrary } from '../../../src/lib/device/photoLibrary';

jest.mock('react-native', () => ({}));
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(),
  Asset: { create: jest.fn() },
}));
jest.mock('../../../src/lib/device/fileSharing', () => ({
  writeExportFile: (fileName: string) => `file:///exports/${fileName}`,
}));

const { requestPermissionsAsync, Asset } = jest.requireMock('expo-media-library');

afterEach(() => jest.clearAllMocks());

it('saves the PNG with add-only access and no read permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await photoLibrary.savePng('code.png', 'AAAA')).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///exports/code.png');
});

it('saves nothing when access is refused', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoLibrary.savePng('code.png', 'AAAA')).toBe(false);
  expect(Asset.create).not.toHaveBeenCalled();
});
