/** Runs `openPicker` in the preview and picks the files of `bytesByName`. */
export async function pickFiles(page, openPicker, bytesByName) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    openPicker(),
  ]);
  await fileChooser.setFiles(
    Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
}
