/** Opens the browser's file dialog. Resolves with the File, or with null if it is cancelled. */
export function chooseFile(acceptedTypes) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}
