/** Records each `{html, orientation}` in `jobs`. The written file holds the HTML. */
export function createFakePrinter({fileSystem}) {
  const jobs = [];
  return {
    jobs,
    async printToPdf(job) {
      jobs.push(job);
      const uri = fileSystem.getTemporaryUri(`print/${jobs.length}.pdf`);
      await fileSystem.writeFile(uri, job.html);
      return {uri};
    },
  };
}
