import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createFiles } from './files';

// expo-file-system runs on the in-memory file system that it publishes for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const files = createFiles();

function writeDocument(fileName: string, content: string) {
  const file = new File(Paths.document, fileName);
  file.write(content);
  return file;
}

function stubPickedDocument(content: string) {
  const { uri, name } = writeDocument('backup.json', content);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name, lastModified: 0 }] });
}

describe('temporary files', () => {
  test('writes bytes', async () => {
    const fileUri = await files.writeTemporaryFile('441.gif', Uint8Array.of(71, 73, 70));

    expect([...(await new File(fileUri).bytes())]).toEqual([71, 73, 70]);
  });

  test('returns a file URI that ends in fileName', async () => {
    expect(await files.writeTemporaryFile('backup.json', '{}')).toMatch(
      /^file:\/\/.+\/backup\.json$/,
    );
  });

  test('does not overwrite a file of the same name', async () => {
    const firstUri = await files.writeTemporaryFile('backup.json', 'first');
    await files.writeTemporaryFile('backup.json', 'second');

    expect(await new File(firstUri).text()).toBe('first');
  });

  test('moves a file without leaving the source', async () => {
    const sourceUri = writeDocument('capture.png', 'pixels').uri;

    const fileUri = await files.moveToTemporaryFile('441.png', sourceUri);

    expect(await new File(fileUri).text()).toBe('pixels');
    expect(new File(sourceUri).exists).toBe(false);
  });

  test('deletes one file', async () => {
    const fileUri = await files.writeTemporaryFile('441.png', 'pixels');

    files.deleteTemporaryFile(fileUri);

    expect(new File(fileUri).exists).toBe(false);
  });

  test('ignores the deletion of a missing file', () => {
    expect(() => files.deleteTemporaryFile(`${Paths.cache.uri}missing.png`)).not.toThrow();
  });

  test('clears temporary files only', async () => {
    const temporaryUri = await files.writeTemporaryFile('441.png', 'pixels');
    const cachedFont = new File(Paths.cache, 'font.ttf');
    cachedFont.write('glyphs');

    files.clearTemporaryFiles();

    expect(new File(temporaryUri).exists).toBe(false);
    expect(cachedFont.exists).toBe(true);
  });
});

describe('pickDocument', () => {
  test('resolves null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await expect(files.pickDocument()).resolves.toBeNull();
  });

  test('reports the size in bytes', async () => {
    stubPickedDocument('Café');

    expect((await files.pickDocument())?.sizeBytes).toBe(5);
  });

  test('does not copy the document', async () => {
    stubPickedDocument('{}');

    await files.pickDocument();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  });

  test('reads the document as UTF-8', async () => {
    stubPickedDocument('Café');

    expect(await (await files.pickDocument())?.readText()).toBe('Café');
  });
});
