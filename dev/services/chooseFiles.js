/** Opens the browser's file chooser. Resolves to `[{name, content}]`, empty on cancel. */
export async function chooseFiles({mimeTypes, allowsMultiple = false}) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  input.multiple = allowsMultiple;
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    [...input.files].map(async file => ({
      name: file.name,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
