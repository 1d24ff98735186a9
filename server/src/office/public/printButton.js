const printButton = document.querySelector('#print');

printButton.addEventListener('click', () => window.print());

// Printing before every photo and font has loaded would leave gaps on paper.
window.addEventListener('load', async () => {
  await document.fonts.ready;
  printButton.disabled = false;
});
