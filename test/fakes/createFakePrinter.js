/** Records each `{html, orientation}` in `jobs`. The written file holds the HTML. */
export function createFakePrinter({fileSystem}) {
  const jobs = [];
  const dialogs = [];
  return {
    jobs,
    dialogs,
    async printToPdf(job) {
      jobs.push(job);
      const uri = fileSystem.getTemporaryUri(`print/${jobs.length}.pdf`);
      await fileSystem.writeFile(uri, job.html);
      return {uri};
    },
    async openPrintDialog(dialog) {
      dialogs.push(dialog);
    },
  };
}
