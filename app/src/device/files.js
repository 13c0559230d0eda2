import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The app that receives an export may read it after the share sheet has closed, so it is left here.
const exportsFolder = () => new Directory(Paths.cache, 'exports');

async function readOnce(copy) {
  const contents = await copy.text();
  copy.delete();
  return contents;
}

export const files = {
  /** Gives `{ name, size, readText() }`, or null if the user cancels. */
  async pick() {
    // Apps label CSV files in too many ways to filter by type.
    const { canceled, assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    if (canceled) return null;
    const copy = new File(assets[0].uri);
    return { name: assets[0].name, size: copy.size, readText: () => readOnce(copy) };
  },

  async share({ name, mimeType, text }) {
    const file = new File(exportsFolder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async clearShared() {
    if (exportsFolder().exists) exportsFolder().delete();
  },
};
