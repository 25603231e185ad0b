import type {
  FilePicker,
  PickedFile,
} from '../../src/shared/services/fileServices';

const pickFiles = (accept: string): Promise<PickedFile[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    input.accept = accept;
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map(file => ({
          name: file.name,
          temporaryUri: URL.createObjectURL(file),
        })),
      );
    input.click();
  });

export const browserFilePicker: FilePicker = {
  pickPhotos: () => pickFiles('image/*'),
  pickDocuments: () => pickFiles('image/*,application/pdf'),
};
