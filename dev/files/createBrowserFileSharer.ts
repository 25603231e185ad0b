import type {
  FileSharer,
  NamedFile,
  PageTransfer,
} from '../../src/shared/services/fileServices';

const saveFile = ({uri, name}: NamedFile) => {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
};

/** Saves to the browser's downloads what a phone would pass to its share sheet. */
export const createBrowserFileSharer = (
  pageTransfer: PageTransfer,
): FileSharer => ({
  shareFiles: async files => files.forEach(saveFile),

  shareBytes: async (bytes, {name, mimeType}) => {
    const blob = new Blob([bytes.slice()], {type: mimeType});
    saveFile({uri: URL.createObjectURL(blob), name});
  },

  shareDownload: async (request, {name}) => {
    const {status, temporaryUri} = await pageTransfer.downloadFile(request);
    if (temporaryUri !== null) {
      saveFile({uri: temporaryUri, name});
    }
    return {status};
  },

  // A download leaves no copy in the app's storage.
  deleteSharedCopies: async () => {},
});
