import { Directory, File, Paths } from 'expo-file-system';

import { files } from './files';

const NAME = 'photo-1.jpg';

function cached(): File {
  const file = new File(Paths.cache, 'converted.jpg');
  file.create({ overwrite: true });
  file.write('picture');

  return file;
}

afterEach(() => jest.restoreAllMocks());

it("finds a kept file after the cache is emptied and the app's folder has moved", async () => {
  const { uri } = cached();
  await files.folder('member-ada').keep(uri, NAME);
  expect(new File(uri).exists).toBe(false);

  const moved = new Directory('file:///updated/document/');
  new Directory(moved, 'member-ada').create({ intermediates: true });
  await new File(Paths.document, 'member-ada', NAME).move(new File(moved, 'member-ada', NAME));
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  const now = `file:///updated/document/member-ada/${NAME}`;
  expect(await new File(now).text()).toBe('picture');
  expect(await files.folder('member-ada').formPartOf(NAME, 'image/jpeg')).toEqual({
    uri: now,
    name: NAME,
    type: 'image/jpeg',
  });
});

it('treats a folder that was never made as empty', async () => {
  const folder = files.folder('member-new');

  await folder.remove(NAME);
  await folder.erase();

  expect(await folder.names()).toEqual([]);
  expect(await folder.uriOf(NAME)).toBeNull();
  expect(await folder.formPartOf(NAME, 'image/jpeg')).toBeNull();
});

it("removes one member's files, and leaves another's", async () => {
  const [bea, carlo] = [files.folder('member-bea'), files.folder('member-carlo')];
  await bea.keep(cached().uri, NAME);
  await carlo.keep(cached().uri, NAME);
  await carlo.keep(cached().uri, 'photo-2.jpg');

  await bea.erase();
  await carlo.remove('photo-2.jpg');

  expect(await bea.names()).toEqual([]);
  expect(await carlo.names()).toEqual([NAME]);
});
